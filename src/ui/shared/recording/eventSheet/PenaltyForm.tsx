import { listEligiblePlayers, PENALTY_RESULTS, type PenaltyDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import type { EventFormProps } from './formProps';
import { KindOptions } from './KindOptions';
import { PlayerGrid } from './PlayerGrid';

export function PenaltyForm({ match, details, eventId, onChange }: EventFormProps<PenaltyDetails>): ReactElement {
  const { t } = useTranslation('recording');
  const players = listEligiblePlayers(match, details.side, 'scorer', eventId);
  const isResultChosen = eventId !== undefined || match.status === 'finished';
  return (
    <>
      {players.length > 0 && (
        <PlayerGrid
          title={t('sheet.taker')}
          match={match}
          players={players}
          allowsUnknown
          selectedId={details.playerId}
          onSelect={playerId => onChange({ ...details, playerId })}
        />
      )}
      <Section title={t('sheet.penaltyResult')}>
        <KindOptions
          label={t('sheet.penaltyResult')}
          options={PENALTY_RESULTS.map(value => ({ value, label: t(`sheet.penalty.${value}`) }))}
          value={isResultChosen ? details.penaltyResult : null}
          onChange={penaltyResult => onChange({ ...details, penaltyResult }, 'saveAndClose')}
        />
      </Section>
    </>
  );
}
