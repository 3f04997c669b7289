import { SIDES } from '@rondo/football-rules/lineup';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Match } from '../../../../data/api/endpoints.generated';
import { VIDEO_SIZE } from '../../../../device/streamGateway';
import { formatScoreLabel, useClockValue } from '../../../shared/match';
import { GoalBanner } from './GoalBanner';
import { LineupPanels } from './LineupPanels';
import { buildGoalBanner, buildLineupContent, findRecentGoalId, formatOverlayClock } from './overlayContent';
import { ScoreBug } from './ScoreBug';

/** Native views receive their new props after React commits, so an immediate export could show the previous content. */
const DRAW_DELAY_MS = 100;

interface StreamOverlayProps {
  match: Match;
  isLineupShown: boolean;
  /** Called once the SVG shows new content. */
  onDraw?: (svg: Svg) => void;
}

/** The graphics that are burned into the video. It fills a parent that has the video's aspect ratio. */
export function StreamOverlay({ match, isLineupShown, onDraw }: StreamOverlayProps): ReactElement {
  const { t } = useTranslation('goLive');
  const svgRef = useRef<Svg>(null);
  const clock = useClockValue(now => formatOverlayClock(match, now));
  const goal = buildGoalBanner(
    match,
    useClockValue(now => findRecentGoalId(match, now)),
  );
  const lineups = isLineupShown && !goal ? SIDES.map(side => buildLineupContent(match, side)) : null;

  // Exporting is costly, so changes that do not show, such as the viewer count, must not cause it.
  const contentKey = JSON.stringify([match.home, match.away, match.score, clock, goal, lineups]);
  const reportDraw = useEffectEvent(() => svgRef.current && onDraw?.(svgRef.current));
  useEffect(() => {
    const timeoutId = setTimeout(() => reportDraw(), DRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('overlay.label')}: ${formatScoreLabel(match)}, ${clock}`}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${VIDEO_SIZE.width} ${VIDEO_SIZE.height}`}>
        <ScoreBug match={match} clock={clock} />
        {lineups && <LineupPanels match={match} />}
        {goal && <GoalBanner goal={goal} team={match[goal.side]} />}
      </Svg>
    </View>
  );
}
