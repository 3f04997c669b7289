import { RANKING_SCOPES, type RankingScope } from '@rondo/football-rules/ranking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Screen, SegmentedControl, TabHeader } from '../../../shared/components';
import { FormulaSheet } from '../components/FormulaSheet';
import { RankingTable } from '../components/RankingTable';

export function RankingsScreen(): ReactElement {
  const { t } = useTranslation('rankings');
  const [scope, setScope] = useState<RankingScope>('global');
  const [isFormulaVisible, setIsFormulaVisible] = useState(false);
  const options = RANKING_SCOPES.map(value => ({ value, label: t(`scope.${value}`) }));
  const formulaButton = (
    <IconButton
      variant="outlined"
      icon="information-outline"
      label={t('formula.title')}
      onPress={() => setIsFormulaVisible(true)}
    />
  );
  return (
    <Screen header={<TabHeader title={t('title')} actions={formulaButton} />}>
      <Column paddingX="lg" paddingY="xs">
        <SegmentedControl label={t('scopeLabel')} options={options} value={scope} onChange={setScope} />
      </Column>
      <RankingTable key={scope} scope={scope} />
      <FormulaSheet visible={isFormulaVisible} onClose={() => setIsFormulaVisible(false)} />
    </Screen>
  );
}
