import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { CHART_INSET, type RatingChartLayout } from '../model/ratingChartLayout';

interface RatingChartDrawingProps {
  layout: RatingChartLayout;
  width: number;
  height: number;
  selectedIndex: number;
}

export function RatingChartDrawing({ layout, width, height, selectedIndex }: RatingChartDrawingProps): ReactElement {
  const { colors, fonts } = useTheme();
  const gradientId = useId();
  const linePath = `M${layout.points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const marker = layout.points[selectedIndex];
  const bottom = height - CHART_INSET.vertical;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {layout.gridLines.map(({ rating, y }) => (
        <G key={rating}>
          <Line x1={CHART_INSET.left} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="3 4" />
          <SvgText y={y + 4} fontSize={11} fontFamily={fonts.regular} fill={colors.textSecondary}>
            {rating}
          </SvgText>
        </G>
      ))}
      <Path d={`${linePath}V${bottom}H${CHART_INSET.left}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {marker && (
        <G>
          <Line x1={marker.x} x2={marker.x} y1={marker.y} y2={bottom} stroke={colors.primary} strokeOpacity={0.5} />
          <Circle cx={marker.x} cy={marker.y} r={5.5} fill={colors.primary} stroke={colors.white} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}
