import type { Side } from '@rondo/football-rules/lineup';
import { shortenGuestNames } from '@rondo/football-rules/team';
import { useId, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg';
import type { Match } from '../../../data/api/endpoints.generated';
import { ShieldArtwork } from '../components/TeamBadge';
import { formatDate, i18n } from '../i18n';
import { formatCompetition, formatScore, formatScoreLabel, getBackdropColor } from '../match';
import { listScorers } from '../match/listScorers';
import { fitText, SvgTextLines, truncateText } from '../svgText';
import { darkTheme, FONTS, getSideColors, RADIUS } from '../theme';

// The image leaves the app, so it looks the same in either theme. Coordinates are in a square view box.
const { colors } = darkTheme;
const SIZE = 360;
const CENTER_X = SIZE / 2;
const SHIELD_SIZE = 76;
const SHIELD_X = { home: 22, away: SIZE - 22 - SHIELD_SIZE };
const TEXT_X = { home: 24, away: SIZE - 24 };
const NAME_BOX = { width: 148, height: 46 };
const NAME_FONT = { fontFamily: FONTS.bold, fontSize: 15 };
const CAPTION_FONT = { fontFamily: FONTS.semiBold, fontSize: 12 };
const SCORER_FONT = { fontFamily: FONTS.regular, fontSize: 12 };
const MAX_SCORER_WIDTH = 156;
const MAX_SCORER_LENGTH = 25;
const MAX_SCORER_LINE_COUNT = 5;
const SCORER_LINE_HEIGHT = 17;

function listScorerLines(match: Match, side: Side): string[] {
  const scorers = listScorers({ ...match, lineups: shortenGuestNames(match.lineups) }, side, MAX_SCORER_LENGTH);
  if (scorers.length <= MAX_SCORER_LINE_COUNT) {
    return scorers;
  }
  const shownCount = MAX_SCORER_LINE_COUNT - 1;
  return [
    ...scorers.slice(0, shownCount),
    i18n.t('sharing:result.moreScorers', { count: scorers.length - shownCount }),
  ];
}

function SideColumn({ match, side, scorerLines }: { match: Match; side: Side; scorerLines: string[] }): ReactElement {
  const position = { x: TEXT_X[side], textAnchor: side === 'home' ? 'start' : 'end' } as const;
  return (
    <>
      <G transform={`translate(${SHIELD_X[side]} 82) scale(${SHIELD_SIZE / 100})`}>
        <ShieldArtwork team={match[side]} size={SHIELD_SIZE} />
      </G>
      <SvgTextLines
        {...position}
        layout={fitText(match[side].name, NAME_FONT, NAME_BOX)}
        centerY={186}
        fill={colors.text}
      />
      {scorerLines.map((line, index) => (
        <SvgText key={index} {...position} y={234 + index * SCORER_LINE_HEIGHT} {...SCORER_FONT} fill={colors.text}>
          {truncateText(line, SCORER_FONT, MAX_SCORER_WIDTH)}
        </SvgText>
      ))}
    </>
  );
}

/** The final score as a square picture for a group chat. Guests appear by first name, as on the public page. */
export function ResultImage({ match, svgRef }: { match: Match; svgRef: Ref<Svg> }): ReactElement {
  const { t } = useTranslation(['sharing', 'match']);
  const gradientId = useId();
  const sideColors = getSideColors(match.home, match.away);
  const score = formatScore(match.score);
  const scorerLines = { home: listScorerLines(match, 'home'), away: listScorerLines(match, 'away') };
  const lineCount = Math.max(scorerLines.home.length, scorerLines.away.length);
  // Centres the content when it has fewer scorer lines than there is room for.
  const offsetY = ((MAX_SCORER_LINE_COUNT - lineCount) * SCORER_LINE_HEIGHT) / 2;
  const captionStyle = { ...CAPTION_FONT, fill: colors.textSecondary };
  return (
    <View
      accessible
      role="img"
      aria-label={formatScoreLabel(match)}
      style={{
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        aspectRatio: 1,
        borderRadius: RADIUS.card,
        overflow: 'hidden',
      }}
    >
      <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={0} stopColor={getBackdropColor(darkTheme, sideColors.home)} />
            <Stop offset={0.5} stopColor={colors.background} />
            <Stop offset={1} stopColor={getBackdropColor(darkTheme, sideColors.away)} />
          </LinearGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} fill={`url(#${gradientId})`} />
        <G textAnchor="middle" transform={`translate(0 ${offsetY})`}>
          {lineCount > 0 && <Path d="M24 215H336" stroke={colors.white} strokeOpacity={0.16} />}
          <SvgText x={CENTER_X} y={38} fontFamily={FONTS.numeric} fontSize={20} letterSpacing={2} fill={colors.primary}>
            {t('match:status.finished').toUpperCase()}
          </SvgText>
          <SvgText x={CENTER_X} y={57} {...captionStyle}>
            {truncateText(formatCompetition(match), CAPTION_FONT, TEXT_X.away - TEXT_X.home)}
          </SvgText>
          <SvgText
            x={CENTER_X}
            y={144}
            fontFamily={FONTS.numeric}
            fontSize={score.length > 3 ? 58 : 80}
            fill={colors.text}
          >
            {score}
          </SvgText>
          {match.shootout && (
            <SvgText x={CENTER_X} y={163} {...captionStyle}>
              {t('match:shootout', { score: formatScore(match.shootout) })}
            </SvgText>
          )}
          <SideColumn match={match} side="home" scorerLines={scorerLines.home} />
          <SideColumn match={match} side="away" scorerLines={scorerLines.away} />
        </G>
        <SvgText x={TEXT_X.home} y={338} fontFamily={FONTS.extraBold} fontSize={17} fill={colors.primary}>
          {t('result.brand')}
        </SvgText>
        <SvgText x={TEXT_X.away} y={338} textAnchor="end" {...captionStyle}>
          {formatDate(match.scheduledAt)}
        </SvgText>
      </Svg>
    </View>
  );
}
