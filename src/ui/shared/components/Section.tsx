import type { ReactElement, ReactNode } from 'react';
import { MIN_TOUCH_SIZE } from '../theme';
import { Column, Row } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Shown at the end of the row, such as a count. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {trailing}
      {action && (
        <Pressable role="button" label={`${action.label}: ${title}`} onPress={() => action.onPress()}>
          <Text variant="label" color="primary" align="right">
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

/** A header and its content. The header's touch height already separates it from the content above. */
export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column style={{ marginTop: -8 }}>
      <SectionHeader {...headerProps} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}
