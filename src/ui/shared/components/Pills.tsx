import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Pill = styled.View<{ $background: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 3px 9px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Dot = styled.View`
  width: 6px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.white};
`;

interface LivePillProps {
  /** The minute or the score. Defaults to "Live". */
  label?: string;
  /** Small and without the dot, for table rows. */
  compact?: boolean;
}

export function LivePill({ label, compact = false }: LivePillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill $background="live" style={compact && { paddingHorizontal: 6, paddingVertical: 1 }}>
      {!compact && <Dot />}
      <Text variant="captionStrong" color="white" numberOfLines={1}>
        {label ?? t('live')}
      </Text>
    </Pill>
  );
}

const TAG_TONES = {
  neutral: { background: 'raised', content: 'textSecondary' },
  success: { background: 'primarySoft', content: 'onPrimarySoft' },
  warning: { background: 'warningSoft', content: 'warning' },
  error: { background: 'dangerSoft', content: 'onDangerSoft' },
} as const;

interface TagProps {
  label: string;
  tone?: keyof typeof TAG_TONES;
  icon?: IconName;
}

/** A passive status label, such as "Captain" or "Draft". */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { background, content } = TAG_TONES[tone];
  return (
    <Pill $background={background}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="captionStrong" color={content} numberOfLines={1}>
        {label}
      </Text>
    </Pill>
  );
}
