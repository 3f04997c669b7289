import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { TabParamList } from '../../../shared/navigation';
import type { MatchFilter } from '../model/matchFilter';

/** The selected filter. Navigating to the tab with a `filter` parameter selects that one. */
export function useMatchFilter(): [MatchFilter, (filter: MatchFilter) => void] {
  const { params } = useRoute<RouteProp<TabParamList, 'Matches'>>();
  const [selection, setSelection] = useState<{ filter: MatchFilter; params: typeof params } | null>(null);
  const filter = selection && selection.params === params ? selection.filter : (params?.filter ?? 'history');
  return [filter, newFilter => setSelection({ filter: newFilter, params })];
}
