import { isInProgress } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, Sheet, StackHeader, useConfirm } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Recorder } from '../../../shared/recording';
import { HandOverList } from './HandOverList';

export function ConsoleHeader({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation(['liveConsole', 'common', 'goLive']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'menu' | 'handOver' | null>(null);
  const { match, issue, setPeriodSheet } = recorder;
  const isStarted = isInProgress(match.status);
  const closeSheet = (): void => setOpenSheet(null);

  function openLineups(): void {
    closeSheet();
    navigation.navigate('Lineup', { matchId: match.id });
  }

  async function abandonMatch(): Promise<void> {
    const warning = { title: t('abandon.title'), message: t('abandon.message'), confirmLabel: t('abandon.confirm') };
    if (await confirm({ ...warning, cancelLabel: t('abandon.cancel'), destructive: true })) {
      await issue({ kind: 'abandon' });
    }
  }

  return (
    <>
      <StackHeader
        title={t('title')}
        actions={
          <>
            {match.permissions.canStream && (
              <IconButton
                icon="access-point"
                label={t('goLive:title')}
                onPress={() => navigation.navigate('GoLive', { matchId: match.id })}
              />
            )}
            <IconButton icon="dots-horizontal" label={t('common:more')} onPress={() => setOpenSheet('menu')} />
          </>
        }
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={t('common:more')}
        onClose={closeSheet}
        actions={[
          isStarted && {
            label: t('menu.lineups'),
            description: t('menu.lineupsHint'),
            icon: 'tshirt-crew-outline',
            onPress: openLineups,
          },
          {
            label: t('menu.handOver'),
            description: t('menu.handOverHint'),
            icon: 'account-switch-outline',
            onPress: () => setOpenSheet('handOver'),
          },
          isStarted && {
            label: t('menu.finish'),
            icon: 'whistle-outline',
            onPress: () => setPeriodSheet('finalWhistle'),
          },
          isStarted && {
            label: t('menu.abandon'),
            icon: 'close-octagon-outline',
            destructive: true,
            onPress: () => void abandonMatch(),
          },
        ]}
      />
      <Sheet visible={openSheet === 'handOver'} title={t('handOver.title')} onClose={closeSheet}>
        <HandOverList match={match} onChosen={closeSheet} onOpenLineups={openLineups} />
      </Sheet>
    </>
  );
}
