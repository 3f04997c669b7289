import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import type { IncomingMessage } from 'node:http';
import { LruMap } from 'toad-cache';
import type { AppContext } from '../context';
import { toErrorResponse } from '../http/errorResponse';
import { TooManyRequestsError } from '../http/errors';
import { authenticateToken, requireSession, requireUserId } from '../routes/auth/sessionService';
import { RateLimiter } from './RateLimiter';
import type { PlayerSocket } from './socketTypes';
import { getUserRoom } from './topics';

const MAX_HANDSHAKE_COUNT_PER_PLAYER = 60;
// A phone that changes network leaves its old socket open until the ping timeout.
const MAX_SOCKET_COUNT_PER_PLAYER = 20;
const MAX_LIMITER_COUNT = 10_000;

function getLimiter(limiters: LruMap<RateLimiter>, key: string, maxCount: number): RateLimiter {
  const limiter = limiters.get(key) ?? new RateLimiter(maxCount);
  limiters.set(key, limiter);
  return limiter;
}

/** Admits a socket in two steps: its WebSocket upgrade by IP address, then its Socket.IO handshake by player. */
export class HandshakeGuard {
  private readonly limitersByAddress = new LruMap<RateLimiter>(MAX_LIMITER_COUNT);
  private readonly limitersByUserId = new LruMap<RateLimiter>(MAX_LIMITER_COUNT);
  private readonly usedConnections = new WeakSet<PlayerSocket['conn']>();
  private readonly isTrustedProxy: ReturnType<typeof proxyAddr.compile>;

  constructor(private readonly context: AppContext) {
    const trustedProxies = context.config.TRUSTED_PROXIES?.split(',').map(address => address.trim());
    this.isTrustedProxy = proxyAddr.compile(trustedProxies?.filter(Boolean) ?? []);
  }

  /** Makes no query. */
  admitUpgrade(request: IncomingMessage): boolean {
    // A connection that is already closed has no address.
    if (request.socket.remoteAddress === undefined) {
      return false;
    }
    const address = normalizeIP(proxyAddr(request, this.isTrustedProxy));
    const maxCount = this.context.config.SOCKET_HANDSHAKES_PER_MINUTE;
    return getLimiter(this.limitersByAddress, address, maxCount).admitOperation();
  }

  /** Sets `socket.data`, or returns the refusal, whose `data` is the standard error body. */
  async admitSocket(socket: PlayerSocket): Promise<Error | undefined> {
    try {
      this.requireUnusedConnection(socket);
      const token: unknown = socket.handshake.auth.token;
      const session = requireSession(typeof token === 'string' ? await authenticateToken(this.context, token) : null);
      socket.data = { sessionId: session.id, userId: requireUserId(session) };
      this.requirePlayerWithinLimits(socket);
      return undefined;
    } catch (error) {
      const { body } = toErrorResponse(error, this.context.logger);
      return Object.assign(new Error(body.message), { data: body });
    }
  }

  // Further handshakes on one connection would each cost a query without counting against the address.
  private requireUnusedConnection({ conn }: PlayerSocket): void {
    if (this.usedConnections.has(conn)) {
      conn.close();
      throw new TooManyRequestsError('RATE_LIMITED', 'A connection allows one handshake');
    }
    this.usedConnections.add(conn);
  }

  private requirePlayerWithinLimits({ data: { userId }, nsp }: PlayerSocket): void {
    getLimiter(this.limitersByUserId, userId, MAX_HANDSHAKE_COUNT_PER_PLAYER).requireAdmission('handshakes');
    if ((nsp.adapter.rooms.get(getUserRoom(userId))?.size ?? 0) >= MAX_SOCKET_COUNT_PER_PLAYER) {
      throw new TooManyRequestsError('RATE_LIMITED', `User ${userId} has ${MAX_SOCKET_COUNT_PER_PLAYER} open sockets`);
    }
  }
}
