import { skipToken } from '@reduxjs/toolkit/query';
import { SIDES } from '@rondo/football-rules/lineup';
import { isInProgress } from '@rondo/football-rules/match';
import { useCallback, useEffect, useRef } from 'react';
import {
  api,
  useGeneratePreviewMutation,
  useGetPreviewQuery,
  type Match,
  type Preview,
} from '../api/endpoints.generated';
import { useMatchQueue } from '../outbox/hooks';
import { useAppDispatch } from '../store/hooks';

/** Why there is no preview to show. */
export type PreviewAbsence = 'loading' | 'unavailable' | 'noLineup' | 'oneLineup' | 'unsent';

export interface MatchPreview {
  preview: Preview | null;
  absence: PreviewAbsence;
  isGenerating: boolean;
  /** The error of the last attempt to generate. */
  generationError: unknown;
  generate: () => void;
  /** Repeats the request that failed. */
  retry: () => void;
}

/** True when the match is in progress and got a preview before kick-off. None can be generated afterwards. */
export function useHasLiveMatchPreview({ id, status, matchVersion }: Match): boolean {
  const { currentData } = useGetPreviewQuery(isInProgress(status) && matchVersion > 0 ? { id } : skipToken);
  return Boolean(currentData?.preview);
}

export function useMatchPreview(match: Match): MatchPreview {
  const dispatch = useAppDispatch();
  const { id, detailsVersion } = match;
  const hasUnsentChanges = Boolean(useMatchQueue(id)?.entries.length);
  const isOnServer = match.matchVersion > 0;
  const query = useGetPreviewQuery(isOnServer ? { id } : skipToken);
  const [generatePreview, generation] = useGeneratePreviewMutation();

  const generate = useCallback(() => {
    void generatePreview({ id }).then(({ data: preview }) => {
      if (preview) {
        dispatch(api.util.upsertQueryEntries([{ endpointName: 'getPreview', arg: { id }, value: { preview } }]));
      }
    });
  }, [dispatch, generatePreview, id]);

  // A changed line-up makes the preview outdated.
  const knownDetailsVersion = useRef(detailsVersion);
  useEffect(() => {
    if (knownDetailsVersion.current !== detailsVersion) {
      knownDetailsVersion.current = detailsVersion;
      dispatch(api.util.invalidateTags(['Previews']));
    }
  }, [dispatch, detailsVersion]);

  // With one line-up the user decides, since a preview made now would block a better one for an hour.
  const lineupCount = SIDES.filter(side => match.lineups[side] !== null).length;
  const isScheduled = match.status === 'scheduled';
  const isKnownMissing = query.isSuccess && !query.isFetching && query.currentData?.preview === null;
  const shouldGenerate =
    isKnownMissing && isScheduled && lineupCount === 2 && !hasUnsentChanges && generation.isUninitialized;
  useEffect(() => {
    if (shouldGenerate) {
      generate();
    }
  }, [shouldGenerate, generate]);

  function getAbsence(): PreviewAbsence {
    if (lineupCount === 0) {
      return 'noLineup';
    }
    if (hasUnsentChanges) {
      return 'unsent';
    }
    if (generation.isLoading || query.isFetching) {
      return 'loading';
    }
    if (query.isError || generation.isError) {
      return 'unavailable';
    }
    return lineupCount === 1 ? 'oneLineup' : 'loading';
  }

  return {
    preview: query.currentData?.preview ?? null,
    absence: getAbsence(),
    isGenerating: generation.isLoading,
    generationError: generation.error,
    generate,
    retry: generation.isError ? generate : () => void query.refetch(),
  };
}
