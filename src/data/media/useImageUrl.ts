import { useAppSelector } from '../store/hooks';
import { selectQueuedImage, type ImageTarget, type QueuedImage } from './imageQueueSlice';

export function useQueuedImage(target: ImageTarget | null): QueuedImage | undefined {
  return useAppSelector(state => (target ? selectQueuedImage(state, target) : undefined));
}

/** Returns the local image while a change of `target` is queued, and `storedUrl` otherwise. */
export function useImageUrl(target: ImageTarget | null, storedUrl: string | null): string | null {
  const entry = useQueuedImage(target);
  return entry?.rejection === null ? (entry.image?.uri ?? null) : storedUrl;
}
