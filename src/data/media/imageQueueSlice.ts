import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedImage } from '../../device/imagePicker';

export type ImageTarget = { kind: 'profilePhoto' } | { kind: 'teamBadge'; teamId: string };

export const PROFILE_PHOTO_TARGET: ImageTarget = { kind: 'profilePhoto' };

export interface ImageChange {
  target: ImageTarget;
  /** Null removes the target's image. */
  image: PickedImage | null;
}

export interface QueuedImage extends ImageChange {
  id: string;
  /** The error body of a refusal that a retry cannot change. Such an entry stays, without its image, until replaced or discarded. */
  rejection: unknown;
}

export interface ImageQueueState {
  entries: QueuedImage[];
}

const initialState: ImageQueueState = { entries: [] };

function getTargetKey(target: ImageTarget): string {
  return target.kind === 'teamBadge' ? `${target.kind}:${target.teamId}` : target.kind;
}

/** Image changes that the server has not stored yet, oldest first, with at most one for each target. */
export const imageQueueSlice = createSlice({
  name: 'imageQueue',
  initialState,
  reducers: {
    imageQueued: {
      prepare: (change: ImageChange) => ({ payload: { ...change, id: nanoid(), rejection: null } }),
      reducer(state, { payload }: PayloadAction<QueuedImage>) {
        const otherEntries = state.entries.filter(entry => getTargetKey(entry.target) !== getTargetKey(payload.target));
        state.entries = [...otherEntries, payload];
      },
    },
    imageRejected(state, { payload }: PayloadAction<Pick<QueuedImage, 'id' | 'rejection'>>) {
      state.entries = state.entries.map(entry =>
        entry.id === payload.id ? { ...entry, ...payload, image: null } : entry,
      );
    },
    imageDequeued(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.id !== entryId);
    },
  },
  selectors: {
    selectNextQueuedImage: state => state.entries.find(entry => entry.rejection === null),
    selectQueuedImage: (state, target: ImageTarget) =>
      state.entries.find(entry => getTargetKey(entry.target) === getTargetKey(target)),
  },
});

export const { imageQueued, imageRejected, imageDequeued } = imageQueueSlice.actions;
export const { selectNextQueuedImage, selectQueuedImage } = imageQueueSlice.selectors;
