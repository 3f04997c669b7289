import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetClaimOfferQuery,
  useRequestClaimMutation,
  type ClaimOffer,
} from '../../../../data/api/endpoints.generated';
import {
  Avatar,
  Banner,
  Button,
  Card,
  CardList,
  Column,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Section,
  Skeleton,
  StackHeader,
  StatTile,
  Text,
} from '../../../shared/components';
import { getErrorCode, getErrorMessage } from '../../../shared/i18n';
import { MatchListSkeleton, MatchRow } from '../../../shared/match';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { RADIUS } from '../../../shared/theme';

const SKELETON = (
  <>
    <Card align="center" gap="lg" paddingY="xl">
      <Skeleton width={80} height={80} radius={RADIUS.pill} />
      <Skeleton width="50%" height={26} />
      <Skeleton width="75%" height={14} />
      <Skeleton width="60%" height={36} />
    </Card>
    <MatchListSkeleton rowCount={3} />
  </>
);

function GuestRecord({ offer: { guest, recorderName, recentMatches } }: { offer: ClaimOffer }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  return (
    <>
      <Card align="center" gap="md" paddingY="xl">
        <Avatar name={guest.name} size={80} />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {t('claim.question', { name: guest.name })}
          </Text>
          <Text color="textSecondary" align="center">
            {t('claim.recordedBy', { recorderName })}
          </Text>
        </Column>
        <Row gap="sm" style={{ alignSelf: 'stretch' }}>
          <StatTile value={guest.matchCount} label={t('claim.matches', { count: guest.matchCount })} />
          <StatTile value={guest.goalCount} label={t('claim.goals', { count: guest.goalCount })} />
        </Row>
      </Card>
      <Section title={t('claim.recent')}>
        <CardList>
          {recentMatches.map(match => (
            <MatchRow key={match.id} match={match} showDate />
          ))}
        </CardList>
      </Section>
    </>
  );
}

function ClaimAction({ token, offer }: { token: string; offer: ClaimOffer }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const [requestClaim, { data, isLoading, error }] = useRequestClaimMutation();
  const { status, recorderName } = data ?? offer;
  if (status !== 'available') {
    return (
      <Banner tone={status === 'requested' ? 'success' : 'info'} message={t(`claim.${status}`, { recorderName })} />
    );
  }
  return (
    <Column gap="sm">
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('claim.note', { recorderName })}
      </Text>
      <Button label={t('claim.request')} loading={isLoading} onPress={() => void requestClaim({ token })} />
    </Column>
  );
}

export function GuestClaimScreen(): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const navigation = useAppNavigation();
  const { token } = useRouteParams<'GuestClaim'>();
  const query = useGetClaimOfferQuery({ token });
  const header = <StackHeader title={t('claim.title')} />;
  if (getErrorCode(query.error) === 'CLAIM_LINK_INVALID') {
    return (
      <Screen scroll header={header}>
        <EmptyState
          illustration="link-variant-off"
          title={t('claim.invalidTitle')}
          message={t('claim.invalidMessage')}
          action={{ label: t('claim.viewProfile'), onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      header={header}
      footer={query.currentData && <ClaimAction token={token} offer={query.currentData} />}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {offer => <GuestRecord offer={offer} />}
      </QueryView>
    </Screen>
  );
}
