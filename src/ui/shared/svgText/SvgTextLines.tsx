import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { LINE_HEIGHT_RATIO, type TextLayout } from './textLayout';

/** From the middle of a capital letter to the baseline, in em. */
const BASELINE_OFFSET = 0.35;

interface SvgTextLinesProps {
  layout: TextLayout;
  x: number;
  centerY: number;
  fill: string;
  textAnchor?: 'start' | 'end';
}

export function SvgTextLines({ layout: { font, lines }, centerY, ...textProps }: SvgTextLinesProps): ReactElement {
  const getBaselineY = (index: number): number =>
    centerY + font.fontSize * (BASELINE_OFFSET + (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO);
  return (
    <>
      {lines.map((line, index) => (
        <Text key={index} y={getBaselineY(index)} {...font} {...textProps}>
          {line}
        </Text>
      ))}
    </>
  );
}
