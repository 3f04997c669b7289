import { LEGAL_DOCUMENT_IDS, LEGAL_DOCUMENTS, type LegalDocumentId } from '@rondo/legal-documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../../data/store/hooks';
import {
  selectThemePreference,
  THEME_PREFERENCES,
  themePreferenceChanged,
} from '../../../../data/store/preferencesSlice';
import {
  CardList,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
  type IconName,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { YouTubeAccountCard } from '../../../shared/stream';
import { AccountSettings } from '../components/AccountSettings';
import { NotificationSettings } from '../components/NotificationSettings';

const DOCUMENT_ICONS: Record<LegalDocumentId, IconName> = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  credits: 'heart-outline',
};

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'goLive']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const themePreference = useAppSelector(selectThemePreference);
  return (
    <Screen scroll header={<StackHeader title={t('title')} />}>
      <Section title={t('theme.title')}>
        <SegmentedControl
          label={t('theme.title')}
          options={THEME_PREFERENCES.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={themePreference}
          onChange={preference => dispatch(themePreferenceChanged(preference))}
        />
      </Section>
      <NotificationSettings />
      <Section title={t('goLive:title')}>
        <YouTubeAccountCard />
      </Section>
      <Section title={t('about.title')}>
        <CardList>
          <ListRow
            chevron
            icon="cancel"
            title={t('blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          {LEGAL_DOCUMENT_IDS.map(documentId => (
            <ListRow
              key={documentId}
              chevron
              icon={DOCUMENT_ICONS[documentId]}
              title={LEGAL_DOCUMENTS[documentId].title}
              onPress={() => navigation.navigate('LegalDocument', { documentId })}
            />
          ))}
        </CardList>
      </Section>
      <AccountSettings />
    </Screen>
  );
}
