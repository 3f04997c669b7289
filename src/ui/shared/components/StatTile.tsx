import type { ReactElement } from 'react';
import type { ColorName } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
  color?: ColorName;
}

/** A figure above its label. Tiles in a `Row` share its width equally. */
export function StatTile({ value, label, color }: StatTileProps): ReactElement {
  return (
    <Column accessible flex align="center" style={{ alignSelf: 'flex-start' }}>
      <Text variant="numberMedium" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Column>
  );
}
