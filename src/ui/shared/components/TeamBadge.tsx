import { suggestShortName } from '@rondo/football-rules/team';
import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { FONTS, getKit, getShieldPatternPath, KIT_COLORS, SHIELD_PATH, type KitOwner } from '../theme';
import { RemoteImage } from './RemoteImage';

export interface TeamAppearance extends KitOwner {
  shortName?: string | null;
  badgeUrl?: string | null;
  /** A side whose team is not known yet. It is drawn as an empty shield. */
  isPlaceholder?: boolean;
}

const MIN_SIZE_WITH_NAME = 40;

/** The generated shield as SVG elements in a 100 by 100 box. `size` is its displayed size, which sets the detail. */
export function ShieldArtwork({ team, size = 28 }: { team: TeamAppearance; size?: number }): ReactElement {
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
        <Path d={getShieldPatternPath(team.name)} fill={secondColor} />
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
export function TeamBadge({ team, size = 28 }: { team: TeamAppearance; size?: number }): ReactElement {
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
