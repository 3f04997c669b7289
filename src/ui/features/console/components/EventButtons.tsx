import { SIDES, type Side } from '@rondo/football-rules/lineup';
import type { EventDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Column, Icon, Pressable, Row, Text } from '../../../shared/components';
import { EventIcon } from '../../../shared/match';
import { getReadableTextColor, getSideColors } from '../../../shared/theme';

const SECONDARY_EVENTS = [
  { type: 'penalty', icon: <Icon name="crosshairs-gps" /> },
  { type: 'card', icon: <EventIcon kind="yellow" /> },
  { type: 'sub', icon: <Icon name="swap-vertical-bold" /> },
] as const;

/** On a lower screen, a side's secondary buttons share one row and show only their icons. */
const MIN_HEIGHT_FOR_LABELS = 700;

const SurfaceButton = styled(Pressable)`
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const GoalButton = styled(SurfaceButton)<{ $color: string }>`
  flex-direction: column;
  gap: 0px;
  padding: 8px;
  background-color: ${({ $color }) => $color};
`;

interface EventButtonsProps {
  match: Match;
  onPress: (type: EventDetails['type'], side: Side) => void;
}

/** One column of buttons for each side. The goal buttons take the free height, so that the others never move. */
export function EventButtons({ match, onPress }: EventButtonsProps): ReactElement {
  const { t } = useTranslation(['liveConsole', 'recording']);
  const showsLabels = useWindowDimensions().height >= MIN_HEIGHT_FOR_LABELS;
  const SecondaryGroup = showsLabels ? Column : Row;
  const sideColors = getSideColors(match.home, match.away);
  return (
    <Row gap="sm" align="stretch" style={{ flexGrow: 2 }}>
      {SIDES.map(side => {
        const team = match[side].name;
        const tint = getReadableTextColor(sideColors[side]);
        const getLabel = (type: EventDetails['type']): string =>
          t('sideAction', { action: t(`recording:eventType.${type}`), team });
        return (
          <Column key={side} flex gap="sm">
            <GoalButton
              role="button"
              label={getLabel('goal')}
              $color={sideColors[side]}
              onPress={() => onPress('goal', side)}
            >
              <Icon name="soccer" size={36} tint={tint} />
              <Text variant="numberLarge" tint={tint} maxFontSizeMultiplier={1.2}>
                {t('goal')}
              </Text>
              <Text variant="captionStrong" tint={tint} align="center" numberOfLines={1}>
                {team}
              </Text>
            </GoalButton>
            <SecondaryGroup gap={showsLabels ? 'sm' : 'xs'}>
              {SECONDARY_EVENTS.map(({ type, icon }) => (
                <SurfaceButton key={type} role="button" label={getLabel(type)} onPress={() => onPress(type, side)}>
                  {icon}
                  {showsLabels && <Text variant="bodyStrong">{t(`recording:eventType.${type}`)}</Text>}
                </SurfaceButton>
              ))}
            </SecondaryGroup>
          </Column>
        );
      })}
    </Row>
  );
}
