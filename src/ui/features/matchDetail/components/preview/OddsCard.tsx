import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Match, Preview } from '../../../../../data/api/endpoints.generated';
import { Card, Column, FormStrip, Icon, Row, Text } from '../../../../shared/components';
import { ShareBar } from '../../../../shared/team';
import { getSideColors } from '../../../../shared/theme';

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
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const { homeWinPct, drawPct, awayWinPct, form } = preview;
  const sideColors = getSideColors(match.home, match.away);
  const label = t('oddsLabel', { home: match.home.name, away: match.away.name, homeWinPct, drawPct, awayWinPct });
  return (
    <Card gap="sm">
      <OddsCardTitle title={t(match.status === 'scheduled' ? 'question' : 'questionAfterKickOff')} />
      <Column role="img" aria-label={label} accessible gap="xs">
        <Row align="baseline">
          <Text variant="numberLarge" style={{ flex: 1 }}>
            {t('percentage', { value: homeWinPct })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('draw')}{' '}
            <Text variant="number" color="textSecondary">
              {t('percentage', { value: drawPct })}
            </Text>
          </Text>
          <Text variant="numberLarge" align="right" style={{ flex: 1 }}>
            {t('percentage', { value: awayWinPct })}
          </Text>
        </Row>
        <ShareBar
          shares={[
            { value: homeWinPct, color: sideColors.home },
            { value: drawPct, color: theme.colors.borderStrong },
            { value: awayWinPct, color: sideColors.away },
          ]}
        />
      </Column>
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
