import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Banner, Button, Column, Icon, Row, Text } from '../../../shared/components';
import { useYouTubeConnection } from '../../../shared/stream';
import { GoLivePage } from './GoLivePage';
import { VideoThumbnail } from './VideoThumbnail';

const BENEFITS = [
  { icon: 'scoreboard-outline', textKey: 'setup.introScore' },
  { icon: 'account-group-outline', textKey: 'setup.introViewers' },
  { icon: 'history', textKey: 'setup.introReplay' },
] as const;

export function ConnectView({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('goLive');
  const { isBusy, connect } = useYouTubeConnection();
  return (
    <GoLivePage footer={<Button icon="youtube" label={t('youtube.connect')} loading={isBusy} onPress={connect} />}>
      <VideoThumbnail match={match} />
      <Column gap="lg" paddingY="sm">
        <Text role="heading" variant="heading">
          {t('setup.introTitle')}
        </Text>
        {BENEFITS.map(({ icon, textKey }) => (
          <Row key={textKey} gap="md">
            <Icon name={icon} color="primary" />
            <Text style={{ flex: 1 }}>{t(textKey)}</Text>
          </Row>
        ))}
      </Column>
      <Banner message={t('setup.introNote')} />
    </GoLivePage>
  );
}
