import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Entrant, StandingsRow, StandingsTable, Tournament } from '../../../data/api/endpoints.generated';
import { CardList, FormStrip, LivePill, Row, TeamBadge, Text } from '../components';
import { formatSignedNumber } from '../i18n';
import { formatScore } from '../match';
import { TeamName } from '../match/TeamName';
import { findEntrant } from './fixtureText';
import { OptionalButton } from './OptionalButton';

export const TABLE_MODES = ['short', 'full', 'form'] as const;
export type TableMode = (typeof TABLE_MODES)[number];

const COLUMNS_BY_MODE = {
  short: ['played', 'goalDifference', 'points'],
  full: ['played', 'won', 'drawn', 'lost', 'goalDifference', 'points'],
  form: ['points'],
} as const;

const WIDE_COLUMNS = ['goalDifference', 'points'];
// On a narrower screen, the name needs the badge's room beside the longer column sets.
const MIN_WIDTH_WITH_BADGE = 360;
const CELL_FONT_SCALE = 1.15;

const Cell = styled(Text).attrs({ align: 'right', maxFontSizeMultiplier: CELL_FONT_SCALE })<{ $column: string }>`
  flex-shrink: 0;
  width: ${({ $column }) => (WIDE_COLUMNS.includes($column) ? 34 : 23)}px;
`;

const QualifyingMark = styled.View<{ $isVisible: boolean }>`
  width: 3px;
  height: 26px;
  border-radius: 2px;
  background-color: ${({ theme, $isVisible }) => ($isVisible ? theme.colors.primary : theme.colors.transparent)};
`;

interface StandingsCardProps {
  tournament: Tournament;
  table: StandingsTable;
  mode: TableMode;
  getPressHandler: (entrant: Entrant) => (() => void) | undefined;
  highlightedEntrantIds?: readonly (string | null)[];
}

interface TableRowProps extends Pick<StandingsCardProps, 'mode' | 'getPressHandler'> {
  row: StandingsRow;
  rowIndex: number;
  entrant: Entrant;
  isHighlighted: boolean;
  isMarked: boolean;
}

/** A league's joint leaders, and the teams of a tie that the organiser has yet to order, get no qualifying mark. */
function isPositionUndecided({ group, ties }: StandingsTable, { entrantId, isTied }: StandingsRow): boolean {
  return (group === null && isTied) || ties.some(tie => tie.isDecisive && tie.entrantIds.includes(entrantId));
}

function hasQualifyingMark(table: StandingsTable, row: StandingsRow): boolean {
  return row.isQualifying && row.played > 0 && !isPositionUndecided(table, row);
}

function TableRow(props: TableRowProps): ReactElement {
  const { row, rowIndex, entrant, mode, isHighlighted, isMarked, getPressHandler } = props;
  const { width } = useWindowDimensions();
  const { t } = useTranslation('tournaments');
  const { colors } = useTheme();
  const { liveScore } = row;
  const liveScoreText = liveScore && formatScore({ home: liveScore.goalsFor, away: liveScore.goalsAgainst });
  const pointsColor = liveScore ? 'danger' : 'text';
  // Teams that have not played are level only in a trivial sense, so they are numbered in order.
  const position = row.isTied && row.played > 0 ? t('table.tiedPosition', { position: row.position }) : rowIndex + 1;
  const isWithdrawn = entrant.withdrawalPolicy !== null;
  const labelParts = [
    t('table.rowLabel', { ...row, position, name: entrant.name }),
    liveScoreText && t('table.liveLabel', { score: liveScoreText }),
    isWithdrawn && t('entrants.withdrawn'),
  ];
  return (
    <OptionalButton
      label={labelParts.filter(Boolean).join(', ')}
      onPress={getPressHandler(entrant)}
      style={isHighlighted && { backgroundColor: colors.primarySoft }}
    >
      <Row paddingX="md" paddingY="xs" style={{ minHeight: 48 }}>
        <QualifyingMark $isVisible={isMarked} />
        <Text
          variant="bodySmall"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1}
          style={{ width: 30, flexShrink: 0 }}
        >
          {position}
        </Text>
        <Row flex gap="sm">
          {(mode === 'short' || width >= MIN_WIDTH_WITH_BADGE) && <TeamBadge team={entrant} size={22} />}
          <TeamName
            name={entrant.name}
            color={isWithdrawn ? 'textSecondary' : 'text'}
            style={isWithdrawn && { textDecorationLine: 'line-through' }}
          />
          {liveScoreText && mode === 'short' && <LivePill compact label={liveScoreText} />}
        </Row>
        {mode === 'form' && <FormStrip outcomes={row.form} />}
        {COLUMNS_BY_MODE[mode].map(column => (
          <Cell
            key={column}
            $column={column}
            variant={column === 'points' ? 'section' : 'bodySmall'}
            color={column === 'points' ? pointsColor : 'textSecondary'}
          >
            {column === 'goalDifference' ? formatSignedNumber(row[column]) : row[column]}
          </Cell>
        ))}
      </Row>
    </OptionalButton>
  );
}

export function StandingsCard(props: StandingsCardProps): ReactElement {
  const { tournament, table, mode, getPressHandler, highlightedEntrantIds = [] } = props;
  const { t } = useTranslation('tournaments');
  return (
    <CardList>
      <Row paddingX="md" style={{ minHeight: 42 }}>
        <Text role="heading" variant="bodyStrong" style={{ flex: 1 }}>
          {table.group === null ? t('table.league') : t('group', { group: table.group })}
        </Text>
        {COLUMNS_BY_MODE[mode].map(column => (
          <Cell key={column} aria-hidden $column={column} variant="caption" color="textSecondary">
            {t(`table.column.${column}`)}
          </Cell>
        ))}
      </Row>
      {table.rows.map((row, rowIndex) => {
        const entrant = findEntrant(tournament, row.entrantId);
        return (
          entrant && (
            <TableRow
              key={row.entrantId}
              row={row}
              rowIndex={rowIndex}
              entrant={entrant}
              mode={mode}
              isHighlighted={highlightedEntrantIds.includes(row.entrantId)}
              isMarked={hasQualifyingMark(table, row)}
              getPressHandler={getPressHandler}
            />
          )
        );
      })}
    </CardList>
  );
}

/** Explains the qualifying mark and any live score in `tables`. */
export function StandingsLegend({ tables }: { tables: readonly StandingsTable[] }): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <>
      {tables.some(table => table.group !== null && table.rows.some(row => hasQualifyingMark(table, row))) && (
        <Row gap="sm" paddingX="md">
          <QualifyingMark $isVisible style={{ height: 14 }} />
          <Text variant="caption" color="textSecondary">
            {t('table.qualifies')}
          </Text>
        </Row>
      )}
      {tables.some(table => table.rows.some(row => row.liveScore)) && (
        <Row gap="sm" paddingX="md">
          <LivePill compact />
          <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
            {t('table.provisional')}
          </Text>
        </Row>
      )}
    </>
  );
}
