import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { CardList, ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useReopenMatch } from '../../../shared/recording';

export function CorrectionButtons({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('liveConsole');
  const navigation = useAppNavigation();
  const reopenMatch = useReopenMatch(match);
  const params = { matchId: match.id };
  if (!match.permissions.canCorrect) {
    return null;
  }
  const undoFinalWhistle = async (): Promise<void> => {
    if (await reopenMatch?.()) {
      navigation.popTo('LiveConsole', params);
    }
  };
  return (
    <CardList>
      {reopenMatch && <ListRow icon="undo" title={t('correct.reopen')} onPress={() => void undoFinalWhistle()} />}
      <ListRow
        chevron
        icon="scoreboard-outline"
        title={t('correct.title')}
        onPress={() => navigation.navigate('LiveConsole', params)}
      />
    </CardList>
  );
}
