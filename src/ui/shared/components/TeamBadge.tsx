import { suggestShortName } from '@rondo/football-rules/team';
import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { FONTS, getKit, KIT_COLORS, selectBySeed, type KitOwner } from '../theme';
import { RemoteImage } from './RemoteImage';

export interface TeamIdentity extends KitOwner {
  shortName?: string | null;
  badgeUrl?: string | null;
  /** A side whose team is not known yet. It is drawn as an empty shield. */
  isPlaceholder?: boolean;
}

const SHIELD_PATH = 'M50 3C62 8 75 11 89 12V50C89 73 74 89 50 97C26 89 11 73 11 50V12C25 11 38 8 50 3Z';

// Drawn in the second colour, in a 100 by 100 view box: quarters, chevron, stripes, hoops, sash and halves.
const PATTERN_PATHS = [
  'M50 0H100V48H50ZM0 48H50V100H0Z',
  'M0 52L50 74L100 52V68L50 90L0 68Z',
  'M27 0H41V100H27ZM59 0H73V100H59Z',
  'M0 19H100V30H0ZM0 66H100V77H0Z',
  'M0 0H18L100 80V100H94L0 12Z',
  'M50 0H100V100H50Z',
] as const;

const MIN_SIZE_WITH_NAME = 40;

/** The generated shield as SVG elements in a 100 by 100 box. `size` is its displayed size, which sets the detail. */
export function ShieldArtwork({ team, size = 28 }: { team: TeamIdentity; size?: number }): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const [firstColor, secondColor] = getKit(team);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={SHIELD_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} opacity={team.isPlaceholder ? 0 : 1}>
        <Rect width={100} height={100} fill={firstColor} />
        <Path d={selectBySeed(PATTERN_PATHS, team.name)} fill={secondColor} />
        {size >= MIN_SIZE_WITH_NAME && (
          <>
            <Rect y={33} width={100} height={29} fill={KIT_COLORS.black} opacity={0.9} />
            <SvgText
              x={50}
              y={56}
              textAnchor="middle"
              fontFamily={FONTS.numeric}
              fontSize={25}
              letterSpacing={1}
              fill={colors.white}
            >
              {team.shortName || suggestShortName(team.name)}
            </SvgText>
          </>
        )}
      </G>
      <Path d={SHIELD_PATH} fill="none" stroke={colors.borderStrong} strokeWidth={Math.max(2.5, 100 / size)} />
    </>
  );
}

/** A team's uploaded badge, or a shield generated from its name and colours. It is decorative. */
export function TeamBadge({ team, size = 28 }: { team: TeamIdentity; size?: number }): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { badgeUrl } = team;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {badgeUrl && badgeUrl !== failedUrl ? (
        <View style={{ flex: 1, overflow: 'hidden', borderRadius: size / 4 }}>
          <RemoteImage url={badgeUrl} onError={() => setFailedUrl(badgeUrl)} />
        </View>
      ) : (
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <ShieldArtwork team={team} size={size} />
        </Svg>
      )}
    </View>
  );
}
