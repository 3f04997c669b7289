import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { SPACING } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Lets the title take two lines, as it does beside an `icon`. */
  wrapTitle?: boolean;
  icon?: IconName;
  /** An avatar or a badge. */
  leading?: ReactNode;
  /** Passive content at the end of the row, such as a rating. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They sit outside the row's own touch target. */
  actions?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

const CONTENT_STYLE: ViewStyle = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: 56,
  paddingHorizontal: SPACING.md,
  paddingVertical: 10,
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, trailing, actions, chevron, destructive, disabled, onPress } = props;
  const label = props.accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title);
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'textSecondary'} />}
      {leading}
      <Column flex gap="xxs">
        <Text
          variant="bodyStrong"
          color={destructive ? 'danger' : 'text'}
          numberOfLines={icon || props.wrapTitle ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {chevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Pressable
          role="button"
          label={label}
          accessibilityHint={props.accessibilityHint}
          disabled={disabled}
          onPress={() => onPress()}
          style={CONTENT_STYLE}
        >
          {content}
        </Pressable>
      ) : (
        <Row style={CONTENT_STYLE}>{content}</Row>
      )}
      {actions ? (
        <Row gap="xs" style={{ paddingRight: SPACING.sm }}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}
