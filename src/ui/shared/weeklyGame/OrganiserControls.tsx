import { listParticipants } from '@rondo/football-rules/lineup';
import { getPlayerLimitRange } from '@rondo/football-rules/weeklyGame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Availability, Match } from '../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../data/auth/useCurrentUser';
import { changeSettings } from '../../../data/weeklyGame/availabilityActions';
import { Banner, Button, CardList, Column, Row, Stepper, Toggle } from '../components';
import { useAppNavigation } from '../navigation';
import { useAvailabilityAction } from './useAvailabilityAction';

interface OrganiserProps {
  match: Match;
  availability: Availability;
}

/** Says whether the saved line-ups still agree with the replies. */
function LineupNotice({ match: { lineups }, availability }: OrganiserProps): ReactElement | null {
  const { t } = useTranslation('weeklyGame');
  if (lineups.home === null || lineups.away === null) {
    return null;
  }
  const listedKeys = listParticipants(lineups).map(({ userId, guestName }) => userId ?? guestName);
  const isOutdated = availability.invitations.some(
    ({ userId, name, status }) => status === (listedKeys.includes(userId ?? name) ? 'out' : 'in'),
  );
  return isOutdated ? (
    <Banner tone="warning" message={t('organiser.lineupsOutdated')} />
  ) : (
    <Banner tone="success" message={t('organiser.lineupsSet')} />
  );
}

const countPlayers = ({ invitations }: Availability): number =>
  invitations.filter(({ status }) => status === 'in').length;

export function OrganiserActions({
  match,
  availability,
  onInvite,
}: OrganiserProps & { onInvite: () => void }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const navigation = useAppNavigation();
  return (
    <>
      <LineupNotice match={match} availability={availability} />
      <Row gap="sm">
        <Button variant="secondary" icon="account-plus-outline" label={t('organiser.invite')} onPress={onInvite} />
        <Button
          flex
          icon="scale-balance"
          label={t('organiser.balance')}
          disabled={countPlayers(availability) < getPlayerLimitRange(match.format).min}
          onPress={() => navigation.push('BalanceSides', { matchId: match.id })}
        />
      </Row>
    </>
  );
}

export function OrganiserSettings({ match, availability }: OrganiserProps): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const { city } = useCurrentUser();
  const runAction = useAvailabilityAction();
  const { min, max } = getPlayerLimitRange(match.format);
  return (
    <CardList>
      <Column padding="md">
        <Stepper
          label={t('organiser.playerLimit')}
          description={t('organiser.playerLimitDescription')}
          value={availability.playerLimit}
          min={Math.max(min, countPlayers(availability))}
          max={max}
          onChange={playerLimit => runAction(changeSettings(match.id, { playerLimit }))}
        />
      </Column>
      <Toggle
        inset
        label={t('organiser.open')}
        description={t('organiser.openDescription', { city })}
        value={availability.isOpen}
        onChange={isOpen => runAction(changeSettings(match.id, { isOpen }))}
      />
    </CardList>
  );
}
