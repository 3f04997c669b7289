// This directory imports only the rules package, so that the server's tests can run it against the real API.
export * from './Outbox';
export { applyMatchUpdate, isCommandEntry, isQueueCancelled, projectMatch, selectNewerMatch } from './projection';
export { getOutboxStorageKey } from './QueueStore';
export { isForFormerSides, listCommandEpochs } from './queueUpdates';
export type * from './types';
