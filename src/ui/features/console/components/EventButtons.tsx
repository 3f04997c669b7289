import { SIDES, type Side } from '@rondo/football-rules/lineup';
import type { EventDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Card, Column, Icon, Pressable, Row, Text } from '../../../shared/components';
import { EventIcon } from '../../../shared/match';
import { getReadableTextColor, getSideColors } from '../../../shared/theme';

const SECONDARY_EVENTS = [
  { type: 'penalty', icon: <Icon name="crosshairs" /> },
  { type: 'card', icon: <EventIcon kind="yellow" /> },
  { type: 'sub', icon: <Icon name="swap-vertical-bold" /> },
] as const;

/** In a lower window, a side's secondary buttons share one row. */
export const MIN_HEIGHT_FOR_STACKED_BUTTONS = 760;
/** In a lower window, the goal buttons omit their icon, which leaves room for the offline banner. */
const MIN_HEIGHT_FOR_GOAL_ICON = 600;
const SEGMENT_STYLE = { flex: 1, alignItems: 'center', gap: 2, minHeight: 54 } as const;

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

interface SecondaryButtonsProps {
  getLabel: (type: EventDetails['type']) => string;
  onPress: (type: EventDetails['type']) => void;
}

function StackedButtons({ getLabel, onPress }: SecondaryButtonsProps): ReactElement {
  const { t } = useTranslation('recording');
  return (
    <Column gap="sm">
      {SECONDARY_EVENTS.map(({ type, icon }) => (
        <SurfaceButton key={type} role="button" label={getLabel(type)} onPress={() => onPress(type)}>
          {icon}
          <Text variant="bodyStrong">{t(`eventType.${type}`)}</Text>
        </SurfaceButton>
      ))}
    </Column>
  );
}

function SegmentedButtons({ getLabel, onPress }: SecondaryButtonsProps): ReactElement {
  const { t } = useTranslation('recording');
  return (
    <Card padding="none">
      <Row paddingX="xxs">
        {SECONDARY_EVENTS.map(({ type, icon }) => (
          <Pressable
            key={type}
            role="button"
            label={getLabel(type)}
            onPress={() => onPress(type)}
            style={SEGMENT_STYLE}
          >
            <Column justify="center" style={{ height: 24 }}>
              {icon}
            </Column>
            <Text variant="captionStrong" allowFontScaling={false} numberOfLines={1} style={{ fontSize: 11 }}>
              {t(`eventType.${type}`)}
            </Text>
          </Pressable>
        ))}
      </Row>
    </Card>
  );
}

interface EventButtonsProps {
  match: Match;
  onPress: (type: EventDetails['type'], side: Side) => void;
}

/** One column of buttons for each side. The goal buttons take the free height, so that the others never move. */
export function EventButtons({ match, onPress }: EventButtonsProps): ReactElement {
  const { t } = useTranslation(['liveConsole', 'recording']);
  const { height } = useWindowDimensions();
  const SecondaryButtons = height >= MIN_HEIGHT_FOR_STACKED_BUTTONS ? StackedButtons : SegmentedButtons;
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
              {height >= MIN_HEIGHT_FOR_GOAL_ICON && <Icon name="soccer" size={36} tint={tint} />}
              <Text variant="numberLarge" tint={tint} maxFontSizeMultiplier={1.2}>
                {t('goal')}
              </Text>
              <Text variant="captionStrong" tint={tint} align="center" numberOfLines={1}>
                {team}
              </Text>
            </GoalButton>
            <SecondaryButtons getLabel={getLabel} onPress={type => onPress(type, side)} />
          </Column>
        );
      })}
    </Row>
  );
}
