import { listEligiblePlayers, type SubDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import type { EventFormProps } from './formProps';
import { PlayerGrid } from './PlayerGrid';

export function SubForm({ match, details, eventId, onChange }: EventFormProps<SubDetails>): ReactElement {
  const { t } = useTranslation('recording');
  const substitutes = listEligiblePlayers(match, details.side, 'subOn', eventId);
  if (match.lineups[details.side] === null) {
    return <Banner message={t('sheet.noLineup', { team: match[details.side].name })} />;
  }
  if (substitutes.length === 0) {
    return <Banner message={t('sheet.emptyBench')} />;
  }
  const changeSub = (sub: SubDetails): void => onChange(sub, sub.offId && sub.onId ? 'saveAndClose' : 'none');
  return (
    <>
      <PlayerGrid
        title={t('sheet.subOff')}
        match={match}
        players={listEligiblePlayers(match, details.side, 'subOff', eventId)}
        selectedId={details.offId}
        onSelect={offId => changeSub({ ...details, offId })}
      />
      <PlayerGrid
        title={t('sheet.subOn')}
        match={match}
        players={substitutes}
        selectedId={details.onId}
        onSelect={onId => changeSub({ ...details, onId })}
      />
    </>
  );
}
