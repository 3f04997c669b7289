import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { toErrorResponse } from '../http/errorResponse';
import { createValidationError, NotFoundError } from '../http/errors';
import type { Logger } from '../logger';
import { RateLimiter } from './RateLimiter';
import type { SocketAck } from './socketTypes';

type EventHandler<ClientSocket, Payload> = (socket: ClientSocket, payload: Payload) => unknown;

const MAX_EVENT_COUNT_PER_MINUTE = 300;

/** Validates, rate-limits and acknowledges client events. One listener serves all events of a socket. */
export class SocketEventRouter<ClientSocket extends Socket> {
  private readonly handlers = new Map<string, EventHandler<ClientSocket, unknown>>();
  private readonly payloadSchemas = new Map<string, z.ZodType>();

  constructor(private readonly logger: Logger) {}

  /** The handler's return value becomes the acknowledgement's `data`, and what it throws becomes its `error`. */
  addHandler<Payload>(event: string, schema: z.ZodType<Payload>, handler: EventHandler<ClientSocket, Payload>): void {
    this.payloadSchemas.set(event, schema);
    this.handlers.set(event, (socket, payload) => {
      const result = schema.safeParse(payload);
      if (!result.success) {
        throw createValidationError(
          result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
        );
      }
      return handler(socket, result.data);
    });
  }

  /** Maps the name of each event that a client can send to the schema of its payload. */
  getPayloadSchemas(): ReadonlyMap<string, z.ZodType> {
    return this.payloadSchemas;
  }

  attachSocket(socket: ClientSocket): void {
    const limiter = new RateLimiter(MAX_EVENT_COUNT_PER_MINUTE);
    socket.onAny((event: string, ...args: unknown[]) => {
      const sendAck = typeof args.at(-1) === 'function' ? (args.pop() as (ack: SocketAck) => void) : undefined;
      void this.handleEvent(socket, event, args[0], limiter).then(sendAck);
    });
  }

  private async handleEvent(
    socket: ClientSocket,
    event: string,
    payload: unknown,
    limiter: RateLimiter,
  ): Promise<SocketAck> {
    try {
      limiter.requireAdmission('events');
      const handler = this.handlers.get(event);
      if (!handler) {
        throw new NotFoundError('NOT_FOUND', 'No handler exists for this event name');
      }
      return { ok: true, data: (await handler(socket, payload)) ?? null };
    } catch (error) {
      return { ok: false, error: toErrorResponse(error, this.logger).body };
    }
  }
}
