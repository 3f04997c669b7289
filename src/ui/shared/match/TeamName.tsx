import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from '../components';

// A name has about a quarter of the window, in which each character takes about 8.5 dp.
const WINDOW_WIDTH_PER_CHARACTER = 34;

/** Wraps onto two lines, or truncates on one when wrapping would break the first word. */
export function TeamName({ name, ...textProps }: TextProps & { name: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [firstWord = name] = name.split(' ');
  const isFirstWordShort = firstWord.length <= width / fontScale / WINDOW_WIDTH_PER_CHARACTER;
  return (
    <Text variant="label" numberOfLines={isFirstWordShort ? 2 : 1} {...textProps}>
      {name}
    </Text>
  );
}
