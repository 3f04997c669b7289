import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { QueryView, useRefreshControl, type QueryResult } from '../../../../shared/components';
import { SPACING } from '../../../../shared/theme';

interface QueryScrollViewProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

const CONTENT_STYLE: ViewStyle = { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md };

/** The scrolling content of a tab, with the states of its query and pull to refresh. */
export function QueryScrollView<Data>(props: QueryScrollViewProps<Data>): ReactElement {
  const refreshControl = useRefreshControl(props.query.refetch);
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE} refreshControl={refreshControl}>
      <QueryView {...props} />
    </ScrollView>
  );
}
