import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Match, Preview } from '../../../../../data/api/endpoints.generated';
import { Card, Column, FormStrip, Icon, Row, Text } from '../../../../shared/components';
import { OddsBar } from '../../../../shared/match';

const FORM_STRIP_WIDTH = 117;
const MIN_WIDTH_WITH_FORM_LABEL = 350;

function SideForm({
  outcomes,
  align,
}: {
  outcomes: Preview['form']['home'];
  align: 'flex-start' | 'flex-end';
}): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <Column align={align} style={{ minWidth: FORM_STRIP_WIDTH }}>
      <FormStrip outcomes={outcomes} />
      {outcomes.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('noForm')}
        </Text>
      )}
    </Column>
  );
}

export function OddsCardTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <Row gap="xs">
      <Icon name="creation" size={20} color="primary" />
      <Text role="heading" variant="bodyStrong" style={{ flex: 1 }}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('source')}
      </Text>
    </Row>
  );
}

export function OddsCard({ match, preview }: { match: Match; preview: Preview }): ReactElement {
  const { t } = useTranslation('preview');
  const { width } = useWindowDimensions();
  const { form } = preview;
  return (
    <Card gap="sm">
      <OddsCardTitle title={t(match.status === 'scheduled' ? 'question' : 'questionAfterKickOff')} />
      <OddsBar match={match} odds={preview} />
      {form.home.length + form.away.length > 0 && (
        <Row justify="space-between" paddingY="xs">
          <SideForm outcomes={form.home} align="flex-start" />
          {width >= MIN_WIDTH_WITH_FORM_LABEL && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {t('form')}
            </Text>
          )}
          <SideForm outcomes={form.away} align="flex-end" />
        </Row>
      )}
    </Card>
  );
}
