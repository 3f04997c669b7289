import type { Participant } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Pressable, Row, Section, Text } from '../../components';
import { formatInitials } from '../../i18n';
import { getParticipantName, shortenPlayerName } from '../../match';
import { SPACING } from '../../theme';

interface PlayerGridProps {
  title: string;
  match: Match;
  players: Participant[];
  /** Null selects "Not sure", and undefined selects nothing. */
  selectedId: string | null | undefined;
  allowsUnknown?: boolean;
  onSelect: (participantId: string | null) => void;
}

const PORTRAIT_CELL_STYLE = { width: '25%', padding: SPACING.xs } as const;
const LANDSCAPE_CELL_STYLE = { ...PORTRAIT_CELL_STYLE, width: '16.6%' } as const;

const Tile = styled(Pressable)<{ $isSelected: boolean }>`
  min-height: 62px;
  padding: 4px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.raised)};
`;

/** Shirt numbers, four to a row or six in landscape, large enough to hit while running. */
export function PlayerGrid({
  title,
  match,
  players,
  selectedId,
  allowsUnknown,
  onSelect,
}: PlayerGridProps): ReactElement {
  const { t } = useTranslation('recording');
  const { width, height } = useWindowDimensions();
  const cellStyle = width > height ? LANDSCAPE_CELL_STYLE : PORTRAIT_CELL_STYLE;
  const tiles: { id: string | null; number: string; name: string; shortName: string }[] = players.map(player => {
    const name = getParticipantName(player, match.players);
    const number = player.shirtNumber?.toString() ?? formatInitials(name);
    return { id: player.participantId, number, name, shortName: shortenPlayerName(name) };
  });
  if (allowsUnknown) {
    tiles.push({ id: null, number: '?', name: t('sheet.notSure'), shortName: t('sheet.notSure') });
  }
  return (
    <Section title={title}>
      <Row role="radiogroup" aria-label={title} wrap style={{ margin: -SPACING.xs }}>
        {tiles.map(({ id, number, name, shortName }) => {
          const isSelected = id === selectedId;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <View key={id ?? 'unknown'} style={cellStyle}>
              <Tile
                role="radio"
                label={name}
                aria-checked={isSelected}
                $isSelected={isSelected}
                onPress={() => onSelect(id)}
              >
                <Text variant="numberMedium" color={color} align="center" maxFontSizeMultiplier={1.2}>
                  {number}
                </Text>
                <Text
                  variant="captionStrong"
                  color={color}
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {shortName}
                </Text>
              </Tile>
            </View>
          );
        })}
      </Row>
    </Section>
  );
}
