import { CLAIM_LINK_VALIDITY_DAYS } from '@rondo/football-rules/weeklyGame';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateClaimLinkMutation, useListGuestsQuery, type Guest } from '../../../../data/api/endpoints.generated';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { useRealtimeEvent } from '../../../../data/realtime/hooks';
import {
  Avatar,
  Banner,
  EmptyState,
  Icon,
  ListRow,
  PagedList,
  Screen,
  Section,
  Sheet,
  StackHeader,
  Text,
} from '../../../shared/components';
import { formatDayMonth, getErrorMessage, joinDetails } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { LinkButtons } from '../../../shared/sharing';
import { ClaimCard } from '../components/ClaimCard';

function GuestRow({ guest, onPress }: { guest: Guest; onPress: () => void }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const facts = [
    t('guests.matchCount', { count: guest.matchCount }),
    guest.goalCount > 0 && t('guests.goalCount', { count: guest.goalCount }),
  ];
  const lastPlayedText = t('guests.lastPlayed', { date: formatDayMonth(guest.lastPlayedAt) });
  return (
    <ListRow
      title={guest.name}
      subtitle={`${joinDetails(...facts)}\n${lastPlayedText}`}
      leading={<Avatar name={guest.name} />}
      trailing={<Icon name="link-variant" color="primary" />}
      onPress={onPress}
    />
  );
}

export function GuestsScreen(): ReactElement {
  const { t } = useTranslation(['weeklyGame', 'common', 'home']);
  const navigation = useAppNavigation();
  const query = useListGuestsQuery();
  useRealtimeEvent('notifications:changed', useQueuedRefetch(query));
  const [createClaimLink, link] = useCreateClaimLinkMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { guests = [], claims = [] } = query.data ?? {};
  const name = link.originalArgs?.body.guestName ?? '';

  function openLinkSheet(guestName: string): void {
    setIsSheetVisible(true);
    void createClaimLink({ body: { guestName } });
  }

  const header = claims.length + guests.length > 0 && (
    <>
      {claims.length > 0 && (
        <Section title={t('guests.requests')}>
          {claims.map(claim => (
            <ClaimCard key={claim.id} claim={claim} />
          ))}
        </Section>
      )}
      {guests.length > 0 && (
        <Section title={t('guests.ownTitle')}>
          <Text variant="bodySmall" color="textSecondary">
            {t('guests.intro')}
          </Text>
        </Section>
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={t('guests.title')} />}>
      <PagedList
        grouped
        query={query}
        items={guests}
        header={header}
        getKey={guest => guest.name}
        renderItem={guest => <GuestRow guest={guest} onPress={() => openLinkSheet(guest.name)} />}
        empty={
          <EmptyState
            illustration="account-heart-outline"
            title={t('guests.emptyTitle')}
            message={t('guests.emptyMessage')}
            action={{ label: t('home:createMatch'), icon: 'plus', onPress: () => navigation.navigate('MatchForm') }}
          />
        }
      />
      <Sheet visible={isSheetVisible} title={t('guests.linkTitle', { name })} onClose={() => setIsSheetVisible(false)}>
        <Text color="textSecondary">{t('guests.linkMessage', { dayCount: CLAIM_LINK_VALIDITY_DAYS })}</Text>
        {link.error && (
          <Banner
            tone="error"
            message={getErrorMessage(link.error)}
            actions={[{ label: t('common:retry'), onPress: () => openLinkSheet(name) }]}
          />
        )}
        <LinkButtons
          path={link.data ? `claims/${link.data.token}` : null}
          message={t('guests.shareMessage', { name })}
        />
      </Sheet>
    </Screen>
  );
}
