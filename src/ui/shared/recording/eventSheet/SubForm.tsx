import type { Side } from '@rondo/football-rules/lineup';
import { listEligiblePlayers, type SubDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import type { EventFormProps } from './formProps';
import { PlayerGrid } from './PlayerGrid';

interface SubFormProps extends EventFormProps<SubDetails> {
  onOpenLineup?: (side: Side) => void;
}

export function SubForm({ match, details, eventId, onChange, onOpenLineup }: SubFormProps): ReactElement {
  const { t } = useTranslation('recording');
  const substitutes = listEligiblePlayers(match, details.side, 'subOn', eventId);
  if (match.lineups[details.side] === null) {
    return <Banner message={t('sheet.noLineup', { team: match[details.side].name })} />;
  }
  if (substitutes.length === 0) {
    return (
      <>
        <Banner message={t('sheet.emptyBench')} />
        {onOpenLineup && (
          <Button
            icon="account-plus-outline"
            label={t('sheet.addToBench')}
            onPress={() => onOpenLineup(details.side)}
          />
        )}
      </>
    );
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
