import type { ReactElement } from 'react';
import { Text } from './Text';

/** The text of a segment or a tab. Its font scale is limited, because several share one line. */
export function OptionLabel({ label, isSelected }: { label: string; isSelected: boolean }): ReactElement {
  return (
    <Text
      variant="label"
      color={isSelected ? 'text' : 'textSecondary'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {label}
    </Text>
  );
}
