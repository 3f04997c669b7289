import { skipToken } from '@reduxjs/toolkit/query';
import { useListGuestsQuery } from '../../../data/api/endpoints.generated';
import { playerSearchList } from '../../../data/circle/circleLists';
import { useKnownPlayers } from '../../../data/knownPlayers/useKnownPlayers';
import { useDebouncedValue, type PagedQueryResult } from '../components';
import { createGuestCandidate, createPlayerCandidate, filterCandidates, type Candidate } from './candidates';

interface CandidateSearch {
  squad: Candidate[];
  known: Candidate[];
  /** The guests of the user's earlier matches. */
  guests: Candidate[];
  /** Results from the server that are in neither of the other lists. */
  searchResults: Candidate[];
  /** The server's result pages. Undefined until the current text is searched. */
  searchPages: PagedQueryResult | undefined;
  isSearching: boolean;
  searchError: unknown;
}

/** Filters the players on the phone at once, and searches the server once typing pauses. */
export function useCandidateSearch(query: string, squadCandidates: readonly Candidate[]): CandidateSearch {
  const knownPlayers = useKnownPlayers();
  const guests = useListGuestsQuery().data?.guests.map(guest => createGuestCandidate(guest.name)) ?? [];
  const debouncedQuery = useDebouncedValue(query);
  const search = playerSearchList.useList(debouncedQuery === '' ? skipToken : { query: debouncedQuery });
  const squad = filterCandidates(squadCandidates, query);
  const known = filterCandidates(knownPlayers.map(createPlayerCandidate), query, squad);
  const foundPlayers = query === '' ? [] : search.items;
  return {
    squad,
    known,
    guests: filterCandidates(guests, query, squad),
    searchResults: filterCandidates(foundPlayers.map(createPlayerCandidate), query, [...squad, ...known]),
    searchPages: query === debouncedQuery ? search : undefined,
    isSearching: query !== '' && (query !== debouncedQuery || search.isFetching),
    searchError: query === '' ? undefined : search.error,
  };
}
