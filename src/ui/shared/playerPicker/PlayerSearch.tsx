import { DISPLAY_NAME_LENGTH } from '@rondo/football-rules/input';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { CirclePlayer } from '../../../data/api/endpoints.generated';
import { playerSearchList } from '../../../data/circle/circleLists';
import { FreshnessBanner, ListSkeleton, QueryFallback, SearchField, SheetList, useDebouncedValue } from '../components';

interface PlayerSearchProps {
  label: string;
  renderPlayer: (player: CirclePlayer) => ReactElement;
  /** Shown when the search finds nobody. */
  empty: ReactNode;
  /** Shown between the search field and the players. */
  header?: ReactNode;
}

/** Searches all registered players, in a `Sheet` that has `fullHeight` and `scroll={false}`. */
export function PlayerSearch({ label, renderPlayer, empty, header }: PlayerSearchProps): ReactElement {
  const [text, setText] = useState('');
  const list = playerSearchList.useList({ query: useDebouncedValue(text.trim()) });
  return (
    <>
      <SearchField
        label={label}
        value={text}
        onChangeText={setText}
        maxLength={DISPLAY_NAME_LENGTH.max}
        autoCapitalize="words"
      />
      <FreshnessBanner query={list} />
      <SheetList
        query={list}
        items={list.items}
        getKey={player => player.id}
        renderItem={renderPlayer}
        header={header}
        footer={
          list.data === undefined ? (
            <QueryFallback query={list} skeleton={<ListSkeleton />} />
          ) : (
            list.items.length === 0 && empty
          )
        }
      />
    </>
  );
}
