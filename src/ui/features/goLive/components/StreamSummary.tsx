import type { ReactElement } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Column, Text } from '../../../shared/components';
import { VideoThumbnail } from './VideoThumbnail';

export function StreamSummary({
  match,
  title,
  message,
}: {
  match: Match;
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      <VideoThumbnail match={match} />
      <Column gap="sm" paddingX="lg">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
