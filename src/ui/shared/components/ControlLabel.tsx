import type { ReactElement } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** The label and description beside a control. It takes the free width of its row. */
export function ControlLabel({ label, description }: { label: string; description?: string }): ReactElement {
  return (
    <Column flex gap="xxs">
      <Text variant="bodyStrong">{label}</Text>
      {description ? (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
