import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../../data/api/endpoints.generated';
import type { MatchPreview } from '../../../../../data/previews/useMatchPreview';
import { Card, Column, EmptyState, ListSkeleton, Row, Skeleton } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation';
import { RADIUS } from '../../../../shared/theme';
import { OddsCardTitle } from './OddsCard';

const ILLUSTRATIONS = {
  unavailable: 'creation-outline',
  noLineup: 'clipboard-account-outline',
  oneLineup: 'clipboard-check-outline',
  unsent: 'cloud-upload-outline',
} as const;

function PreviewSkeleton(): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <Column role="progressbar" aria-label={t('loading')} accessible gap="lg">
      <Card gap="md">
        <OddsCardTitle title={t('loading')} />
        <Row justify="space-between" align="flex-end">
          <Skeleton width={56} height={30} />
          <Skeleton width={56} height={18} />
          <Skeleton width={56} height={30} />
        </Row>
        <Skeleton height={10} radius={RADIUS.pill} />
        <Row justify="space-between">
          <Skeleton width="36%" height={21} />
          <Skeleton width="36%" height={21} />
        </Row>
      </Card>
      <Skeleton width="40%" height={18} />
      <ListSkeleton rowCount={4} />
    </Column>
  );
}

/** Says why there is no preview, and offers the next step. */
export function PreviewPlaceholder({ match, model }: { match: Match; model: MatchPreview }): ReactElement {
  const { t } = useTranslation(['preview', 'common']);
  const navigation = useAppNavigation();
  const { absence } = model;
  if (absence === 'loading') {
    return <PreviewSkeleton />;
  }

  const side = match.permissions.editableLineupSides.find(candidate => match.lineups[candidate] === null);
  const setLineup = side && {
    label: t('setLineup'),
    onPress: () => navigation.navigate('Lineup', { matchId: match.id, side }),
  };
  const actions = {
    unavailable: [{ label: t('common:retry'), icon: 'refresh', onPress: model.retry }] as const,
    noLineup: [setLineup],
    oneLineup: [{ label: t('generateNow'), icon: 'creation', onPress: model.generate } as const, setLineup],
    unsent: [],
  };
  const [action, secondaryAction] = actions[absence];
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[absence]}
      title={t(`absence.${absence}.title`)}
      message={t(`absence.${absence}.message`)}
      action={action && { ...action, variant: 'secondary' }}
      secondaryAction={secondaryAction && { ...secondaryAction, variant: 'text' }}
    />
  );
}
