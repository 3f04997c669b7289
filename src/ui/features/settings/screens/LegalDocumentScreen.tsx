import { LEGAL_DOCUMENTS, type LegalSection } from '@rondo/legal-documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, Column, Icon, Pressable, Row, Screen, StackHeader, Text, useToast } from '../../../shared/components';
import { formatDayMonthYear } from '../../../shared/i18n';
import { useRouteParams } from '../../../shared/navigation';

function DocumentSection({ heading, paragraphs, listItems, links }: LegalSection): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const openLink = (url: string): void =>
    void Linking.openURL(url).catch(() => showToast(t('about.linkFailed'), 'error'));
  return (
    <Column gap="sm" paddingY="xs">
      <Text role="heading" variant="section">
        {heading}
      </Text>
      {paragraphs?.map(paragraph => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {listItems?.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <Text aria-hidden color="primary" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text color="textSecondary">{item}</Text>
        </Row>
      ))}
      {links && (
        <Column>
          {links.map(({ label, url }) => (
            <Pressable key={url} role="link" label={label} onPress={() => openLink(url)}>
              <Row gap="sm">
                <Text variant="label" color="primary">
                  {label}
                </Text>
                <Icon name="open-in-new" size={16} color="primary" />
              </Row>
            </Pressable>
          ))}
        </Column>
      )}
    </Column>
  );
}

export function LegalDocumentScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { title, summary, updatedOn, sections } = LEGAL_DOCUMENTS[useRouteParams<'LegalDocument'>().documentId];
  // A date without a time is parsed as UTC, which is the previous day west of Greenwich.
  const updateDate = new Date(`${updatedOn}T00:00`);
  return (
    <Screen scroll header={<StackHeader title={title} />}>
      <Card gap="sm">
        <Text variant="bodyStrong">{summary}</Text>
        <Text variant="caption" color="textSecondary">
          {t('about.updatedOn', { date: formatDayMonthYear(updateDate) })}
        </Text>
      </Card>
      {sections.map(section => (
        <DocumentSection key={section.heading} {...section} />
      ))}
    </Screen>
  );
}
