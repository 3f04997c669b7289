import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.2;
// The window width that the longest sets of options fill, at the default font scale.
const MIN_WINDOW_WIDTH = 320;

/** The text of a segment or a tab. Its font scale is limited, because several share one line. */
export function OptionLabel({ label, isSelected }: { label: string; isSelected: boolean }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Text
      variant="label"
      color={isSelected ? 'text' : 'textSecondary'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, Math.max(1, width / MIN_WINDOW_WIDTH))}
    >
      {label}
    </Text>
  );
}
