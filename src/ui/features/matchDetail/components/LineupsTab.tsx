import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Button, EmptyState, SegmentedControl } from '../../../shared/components';
import { RatedNotice } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { SideLineup } from './SideLineup';

export function LineupsTab({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('matchDetail');
  const navigation = useAppNavigation();
  const [side, setSide] = useState<Side>('home');
  const lineup = match.lineups[side];
  const missingKey = match.status === 'scheduled' ? 'missing' : 'notRecorded';
  return (
    <>
      <SegmentedControl
        label={t('lineups.side')}
        options={SIDES.map(value => ({ value, label: match[value].name }))}
        value={side}
        onChange={setSide}
      />
      {lineup ? (
        <SideLineup match={match} side={side} lineup={lineup} />
      ) : (
        <EmptyState
          illustration="tshirt-crew-outline"
          title={t(`lineups.${missingKey}Title`)}
          message={t(`lineups.${missingKey}Message`, { team: match[side].name })}
        />
      )}
      <RatedNotice match={match} />
      {match.permissions.editableLineupSides.includes(side) && (
        <Button
          compact
          variant="secondary"
          icon="pencil-outline"
          label={t('lineups.edit')}
          onPress={() => navigation.navigate('Lineup', { matchId: match.id, side })}
        />
      )}
    </>
  );
}
