import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@rondo/football-rules/social';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
} from '../../../../data/api/endpoints.generated';
import { useNotificationPermission } from '../../../../data/notifications/notificationPermission';
import { Banner, CardList, Row, Section, Skeleton, Toggle, useToast, type IconName } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { NotificationPermissionBanner } from '../../../shared/notifications/NotificationPermissionBanner';
import { RADIUS } from '../../../shared/theme';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  messages: 'message-text-outline',
  connections: 'account-plus-outline',
  selections: 'tshirt-crew-outline',
  kickOffs: 'whistle-outline',
  results: 'flag-checkered',
  badges: 'medal-outline',
};

function CategoryToggle({ category, isSavedOn }: { category: NotificationCategory; isSavedOn: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const [setPreference] = useSetNotificationPreferenceMutation();
  const [chosenValue, setChosenValue] = useState<boolean | null>(null);

  async function saveChoice(isOn: boolean): Promise<void> {
    setChosenValue(isOn);
    const { error } = await setPreference({ body: { category, isMuted: !isOn } });
    if (error) {
      setChosenValue(null);
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Toggle
      inset
      icon={CATEGORY_ICONS[category]}
      label={t(`notifications.${category}`)}
      value={chosenValue ?? isSavedOn}
      onChange={isOn => void saveChoice(isOn)}
    />
  );
}

function CategoryListSkeleton(): ReactElement {
  return (
    <CardList>
      {NOTIFICATION_CATEGORIES.map(category => (
        <Row key={category} justify="space-between" padding="md">
          <Skeleton width="45%" height={14} />
          <Skeleton width={50} height={30} radius={RADIUS.pill} />
        </Row>
      ))}
    </CardList>
  );
}

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const permission = useNotificationPermission();
  const { data: preferences, isError, refetch } = useGetNotificationPreferencesQuery();
  return (
    <Section title={t('notifications.title')}>
      {permission !== null && permission !== 'granted' && <NotificationPermissionBanner status={permission} />}
      {preferences && (
        <CardList>
          {NOTIFICATION_CATEGORIES.map(category => (
            <CategoryToggle
              key={category}
              category={category}
              isSavedOn={!preferences.mutedCategories.includes(category)}
            />
          ))}
        </CardList>
      )}
      {!preferences && !isError && <CategoryListSkeleton />}
      {!preferences && isError && (
        <Banner
          tone="warning"
          message={t('notifications.unavailable')}
          actions={[{ label: t('common:retry'), onPress: () => void refetch() }]}
        />
      )}
    </Section>
  );
}
