import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { RankingEntry } from '../../../../data/api/endpoints.generated';
import { Avatar, Column, Icon, Pressable, RatingTrend, Row, Text, useIsNarrow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { formatEntryLabel } from './RankingRow';

/** From left to right. */
export const PODIUM_STEPS = [
  { rank: 2, medal: 'silver', ratingColor: 'silver', avatarSize: 60 },
  { rank: 1, medal: 'gold', ratingColor: 'gold', avatarSize: 76 },
  { rank: 3, medal: 'bronze', ratingColor: 'bronze', avatarSize: 60 },
] as const;

const CROWN_SIZE = 24;
const MAX_AVATAR_SIZE = Math.max(...PODIUM_STEPS.map(step => step.avatarSize));
const NARROW_AVATAR_SCALE = 0.75;

const Ring = styled.View<{ $color: string }>`
  padding: 3px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  border-width: 2px;
  border-color: ${({ $color }) => $color};
`;

const Medal = styled.View<{ $color: string }>`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  margin: -13px 0 3px;
  border-radius: 12px;
  background-color: ${({ $color }) => $color};
`;

type Step = (typeof PODIUM_STEPS)[number];

/** Without `entry`, the step is vacant. */
function StepPortrait({ entry, step }: { entry?: RankingEntry; step: Step }): ReactElement {
  const { medal, colors } = useTheme();
  const medalColor = entry ? medal[step.medal] : colors.border;
  const avatarScale = useIsNarrow() ? NARROW_AVATAR_SCALE : 1;
  const topOffset = (MAX_AVATAR_SIZE - step.avatarSize) * avatarScale + CROWN_SIZE;
  return (
    <>
      <Column style={{ height: topOffset }}>
        {step.rank === 1 && <Icon name="crown" size={CROWN_SIZE} tint={medalColor} />}
      </Column>
      <Ring $color={medalColor}>
        <Avatar name={entry?.displayName ?? null} photoUrl={entry?.photoUrl} size={step.avatarSize * avatarScale} />
      </Ring>
      <Medal $color={medalColor}>
        <Text variant="numberSmall" color={entry ? 'black' : 'text'} allowFontScaling={false}>
          {step.rank}
        </Text>
      </Medal>
    </>
  );
}

function PodiumStep({ entry, step }: { entry: RankingEntry | undefined; step: Step }): ReactElement {
  const navigation = useAppNavigation();
  if (!entry) {
    return (
      <Column aria-hidden flex align="center">
        <StepPortrait step={step} />
      </Column>
    );
  }
  return (
    <Pressable
      role="button"
      label={formatEntryLabel(entry)}
      onPress={() => navigation.navigate('PlayerProfile', { userId: entry.userId })}
      style={{ flex: 1, alignItems: 'center' }}
    >
      <StepPortrait entry={entry} step={step} />
      <Text variant="label" align="center" numberOfLines={2} style={{ flexGrow: 1, maxWidth: '100%' }}>
        {entry.displayName}
      </Text>
      <Row gap="xs">
        <Text variant="number" color={step.ratingColor} maxFontSizeMultiplier={1.2}>
          {entry.rating}
        </Text>
        <RatingTrend change={entry.trend} />
      </Row>
    </Pressable>
  );
}

/** `entries` holds up to three players, best first. */
export function Podium({ entries }: { entries: RankingEntry[] }): ReactElement {
  return (
    <Row align="stretch" gap="sm">
      {PODIUM_STEPS.map(step => (
        <PodiumStep key={step.rank} entry={entries[step.rank - 1]} step={step} />
      ))}
    </Row>
  );
}
