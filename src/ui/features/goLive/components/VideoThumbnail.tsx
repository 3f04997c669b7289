import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { VIDEO_SIZE } from '../../../../device/streamGateway';
import { RADIUS } from '../../../shared/theme';
import { hasLineup, isLineupShownByDefault } from '../overlay/overlayContent';
import { StreamOverlay } from '../overlay/StreamOverlay';
import { PitchBackdrop } from './PitchBackdrop';

export const VIDEO_ASPECT_RATIO = VIDEO_SIZE.width / VIDEO_SIZE.height;

/** The match's real overlay on a drawn pitch. */
export function VideoThumbnail({ match }: { match: Match }): ReactElement {
  return (
    <View style={{ aspectRatio: VIDEO_ASPECT_RATIO, borderRadius: RADIUS.card, overflow: 'hidden' }}>
      <PitchBackdrop style={StyleSheet.absoluteFill} />
      <StreamOverlay match={match} isLineupShown={hasLineup(match) && isLineupShownByDefault(match)} />
    </View>
  );
}
