import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg } });

export function TabScrollView({
  onRefresh,
  children,
}: {
  onRefresh: () => unknown;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} refreshControl={useRefreshControl(onRefresh)}>
      {children}
    </ScrollView>
  );
}
