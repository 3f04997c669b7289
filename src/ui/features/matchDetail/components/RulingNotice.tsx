import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Banner } from '../../../shared/components';

/** Says that the tournament counts the organiser's ruling instead of the recorded score. */
export function RulingNotice({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('matchDetail');
  const ruling = match.fixture?.ruling;
  if (!ruling) {
    return null;
  }
  if (ruling === 'void') {
    return <Banner icon="gavel" title={t('ruling.voidTitle')} message={t('ruling.voidMessage')} />;
  }
  const { name } = ruling === 'home_walkover' ? match.home : match.away;
  return <Banner icon="gavel" title={t('ruling.walkoverTitle', { name })} message={t('ruling.walkoverMessage')} />;
}
