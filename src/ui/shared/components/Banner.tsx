import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SPACING, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { background: 'raised', content: 'text', icon: 'information-outline' },
  success: { background: 'primarySoft', content: 'onPrimarySoft', icon: 'check-circle-outline' },
  warning: { background: 'warningSoft', content: 'warning', icon: 'alert-outline' },
  error: { background: 'dangerSoft', content: 'onDangerSoft', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  actions?: readonly { label: string; onPress: () => void }[];
}

const Container = styled(Row)<{ $background: ColorName }>`
  min-height: 44px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

export function Banner({ message, title, tone = 'info', icon, actions = [] }: BannerProps): ReactElement {
  const { background, content, icon: toneIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  const hasActionRow = actions.length > 1;
  const actionButtons = actions.map(action => (
    <Pressable key={action.label} role="button" label={action.label} onPress={() => action.onPress()}>
      <Text
        variant="label"
        color={content}
        align={hasActionRow ? 'left' : 'center'}
        style={{ textDecorationLine: 'underline' }}
      >
        {action.label}
      </Text>
    </Pressable>
  ));
  return (
    <Container
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? 'off' : 'polite'}
      gap="sm"
      paddingX="md"
      $background={background}
      style={hasActionRow && { paddingTop: SPACING.xs }}
    >
      <Column paddingY="sm" style={(hasActionRow || title !== undefined) && { alignSelf: 'flex-start' }}>
        <Icon name={icon ?? toneIcon} size={20} color={content} />
      </Column>
      {/* The touch targets of an action row already leave space below their text. */}
      <Column flex paddingY="sm" style={hasActionRow && { paddingBottom: 0 }}>
        {title ? (
          <Text variant="label" color={content}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" color={content}>
          {message}
        </Text>
        {hasActionRow && <Row gap="lg">{actionButtons}</Row>}
      </Column>
      {actions.length === 1 && actionButtons}
    </Container>
  );
}
