import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetYouTubeAccountQuery, type YouTubeAccount } from '../../../data/api/endpoints.generated';
import { Banner, Button, CardList, Column, Icon, ListRow } from '../components';
import { getErrorMessage } from '../i18n';
import { useOpenYouTube } from './useOpenYouTube';
import { useYouTubeConnection } from './useYouTubeConnection';

const CHANNEL_FEATURES_URL = 'https://www.youtube.com/features';

type Problem = NonNullable<YouTubeAccount['problem']>;

interface Action {
  label: string;
  onPress: () => void;
}

interface ProblemBannerProps {
  problem: Problem;
  onReconnect: () => void;
  onCheck: () => void;
}

function ProblemBanner({ problem, onReconnect, onCheck }: ProblemBannerProps): ReactElement {
  const { t } = useTranslation('goLive');
  const openYouTube = useOpenYouTube();
  const reconnect = { label: t('youtube.reconnect'), onPress: onReconnect };
  const openFeatures = { label: t('youtube.enableLive'), onPress: () => openYouTube(CHANNEL_FEATURES_URL) };
  const actionsByProblem: Partial<Record<Problem, Action>> = {
    YOUTUBE_GRANT_REVOKED: reconnect,
    YOUTUBE_PERMISSION_MISSING: reconnect,
    YOUTUBE_NO_CHANNEL: reconnect,
    YOUTUBE_LIVE_NOT_ENABLED: openFeatures,
    YOUTUBE_LIVE_BLOCKED: openFeatures,
  };
  const actions = [actionsByProblem[problem] ?? [], { label: t('youtube.checkAgain'), onPress: onCheck }].flat();
  return <Banner tone="warning" message={getErrorMessage({ code: problem })} actions={actions} />;
}

/** The connected channel and whether it can stream, or the button that connects one. */
export function YouTubeAccountCard(): ReactElement {
  const { t } = useTranslation(['goLive', 'common']);
  const { data: account, isError, refetch } = useGetYouTubeAccountQuery();
  const { isBusy, connect, disconnect } = useYouTubeConnection();

  function describeRow(): { subtitle: string; action?: Action } {
    if (!account) {
      return isError
        ? { subtitle: t('youtube.checkFailed'), action: { label: t('common:retry'), onPress: () => void refetch() } }
        : { subtitle: t('common:loading') };
    }
    const { isAvailable, channelTitle, problem } = account;
    if (!isAvailable) {
      return { subtitle: t('youtube.notConfigured') };
    }
    if (channelTitle === null) {
      return { subtitle: t('youtube.notConnected'), action: { label: t('youtube.connectShort'), onPress: connect } };
    }
    return {
      subtitle: t(problem ? 'youtube.needsAttention' : 'youtube.ready'),
      action: { label: t('youtube.disconnect'), onPress: () => disconnect(channelTitle) },
    };
  }

  const { subtitle, action } = describeRow();
  return (
    <Column gap="sm">
      <CardList>
        <ListRow
          title={account?.channelTitle ?? t('youtube.name')}
          subtitle={subtitle}
          leading={<Icon name="youtube" color="live" />}
          actions={action && <Button compact variant="text" loading={isBusy} {...action} />}
        />
      </CardList>
      {account?.problem && (
        <ProblemBanner problem={account.problem} onReconnect={connect} onCheck={() => void refetch()} />
      )}
    </Column>
  );
}
