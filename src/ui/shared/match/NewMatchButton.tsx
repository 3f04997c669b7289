import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components';
import { useAppNavigation } from '../navigation';

/** The action of a `TabHeader` that opens the match form. `day` presets the date of the kick-off. */
export function NewMatchButton({ day }: { day?: Date }): ReactElement {
  const { t } = useTranslation('matchForm');
  const navigation = useAppNavigation();
  const openForm = (): void => navigation.navigate('MatchForm', { day: day?.toISOString() });
  return <IconButton variant="outlined" icon="plus" label={t('newMatch')} onPress={openForm} />;
}
