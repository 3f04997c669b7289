import { getNextWeeklyKickOff } from '@rondo/football-rules/weeklyGame';
import { useTranslation } from 'react-i18next';
import { usePlayAgainMutation, type Match } from '../../../data/api/endpoints.generated';
import { useServerClock } from '../../../data/store/hooks';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';
import { formatDateTime, getErrorMessage } from '../i18n';
import { useAppNavigation } from '../navigation';

interface PlayAgain {
  /** Schedules the next match and opens it. */
  playAgain: () => Promise<void>;
  isScheduling: boolean;
  description: string;
}

export function usePlayAgain(match: Pick<Match, 'id' | 'scheduledAt'>): PlayAgain {
  const { t } = useTranslation('weeklyGame');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const clock = useServerClock();
  const { haptics } = useDeviceServices();
  const [scheduleNextMatch, { isLoading }] = usePlayAgainMutation();
  const getKickOff = (): Date => getNextWeeklyKickOff(new Date(match.scheduledAt), new Date(clock.now()));

  async function playAgain(): Promise<void> {
    const scheduledAt = getKickOff().toISOString();
    const { data, error } = await scheduleNextMatch({ id: match.id, body: { scheduledAt } });
    if (!data) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    haptics.trigger('success');
    const kickOff = formatDateTime(scheduledAt);
    showToast(data.isNew ? t('playAgain.scheduled', { kickOff }) : t('playAgain.alreadyScheduled'), 'success');
    navigation.push('MatchDetail', { matchId: data.matchId });
  }

  const description = t('playAgain.description', { kickOff: formatDateTime(getKickOff()) });
  return { playAgain, isScheduling: isLoading, description };
}
