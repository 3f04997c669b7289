import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { ActionSheet, IconButton, StackHeader } from '../../../shared/components';
import { formatCompetition, formatMatchFormat, formatMatchTitle, MatchBackdrop } from '../../../shared/match';
import { useMatchMenu } from '../hooks/useMatchMenu';

export function MatchDetailHeader({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useMatchMenu(match);
  return (
    <View>
      <MatchBackdrop match={match} />
      <StackHeader
        title={formatCompetition(match)}
        subtitle={[formatMatchFormat(match.format), match.venue].filter(Boolean).join(' · ')}
        actions={
          <>
            {menuActions.length > 0 && (
              <IconButton icon="dots-horizontal" label={t('more')} onPress={() => setIsMenuOpen(true)} />
            )}
          </>
        }
      />
      <ActionSheet
        visible={isMenuOpen}
        title={formatMatchTitle(match)}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
