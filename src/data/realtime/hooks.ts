import { createContext, useContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { RealtimeClient } from './RealtimeClient';

export const RealtimeContext = createContext<RealtimeClient | null>(null);

export function useRealtimeClient(): RealtimeClient {
  const client = useContext(RealtimeContext);
  if (client === null) {
    throw new Error('useRealtimeClient requires a signed-in user');
  }
  return client;
}

export function useIsRealtimeConnected(): boolean {
  const client = useRealtimeClient();
  return useSyncExternalStore(client.subscribeToStatus, client.isConnected);
}

/** Stays in `room` (`match:<id>`, `rankings`) while mounted. `onJoined` runs after every join, with the server's data. */
export function useRealtimeRoom<Data>(room: string | null, onJoined?: (data: Data) => void): void {
  const client = useRealtimeClient();
  const handleJoined = useEffectEvent((data: unknown) => onJoined?.(data as Data));
  useEffect(() => (room === null ? undefined : client.joinRoom(room, data => handleJoined(data))), [client, room]);
}

/** Calls the latest `handler` for each event. `Payload` is the generated `ServerEvents[eventName]`. */
export function useRealtimeEvent<Payload>(eventName: string, handler: (payload: Payload) => void): void {
  const client = useRealtimeClient();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => client.subscribe<Payload>(eventName, payload => handleEvent(payload)), [client, eventName]);
}
