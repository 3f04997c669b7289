import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from '../components';

interface OptionalButtonProps {
  label: string;
  onPress: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button where `onPress` is given, and otherwise passive content with the same label. */
export function OptionalButton({ label, onPress, ...viewProps }: OptionalButtonProps): ReactElement {
  return onPress ? (
    <Pressable {...viewProps} role="button" label={label} onPress={() => onPress()} />
  ) : (
    <View {...viewProps} accessible role="group" aria-label={label} />
  );
}
