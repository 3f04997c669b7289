import { Server } from 'socket.io';
import type { AppContext } from '../context';
import type { ApiApp } from '../http/apiApp';
import { toErrorResponse } from '../http/errorResponse';
import { authenticateToken, requireSession, requireUserId } from '../routes/auth/sessionService';
import { ChangeListener } from './changeListener';
import { SocketEventRouter } from './socketEventRouter';
import type { PlayerSocket, SocketServer } from './socketTypes';
import { getUserRoom, ROOM_EVENT_TOPIC } from './topics';

export interface Realtime {
  /** Reaches this process's sockets only. Use `publishRoomEvent` or a topic to reach every process. */
  io: SocketServer;
  events: SocketEventRouter<PlayerSocket>;
  changes: ChangeListener;
  /** Registers clean-up, such as clearing a timer, that runs before the database closes. */
  onClose(handler: () => void | Promise<void>): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    realtime: Realtime;
  }
}

const MAX_PACKET_BYTES = 32 * 1024;

async function authenticateSocket(context: AppContext, socket: PlayerSocket): Promise<Error | undefined> {
  try {
    const token: unknown = socket.handshake.auth.token;
    const session = requireSession(typeof token === 'string' ? await authenticateToken(context, token) : null);
    socket.data = { sessionId: session.id, userId: requireUserId(session) };
    return undefined;
  } catch (error) {
    const { body } = toErrorResponse(error, context.logger);
    return Object.assign(new Error(body.message), { data: body });
  }
}

export function attachRealtime(app: ApiApp, context: AppContext): Realtime {
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const events = new SocketEventRouter<PlayerSocket>(context.logger);
  const changes = new ChangeListener(context.config.DATABASE_URL, context.logger);

  io.use((socket, next) => void authenticateSocket(context, socket).then(next));
  io.on('connection', socket => {
    void socket.join(getUserRoom(socket.data.userId));
    events.attachSocket(socket);
  });

  changes.subscribe(ROOM_EVENT_TOPIC, ({ rooms, event, payload }) => void io.to(rooms).emit(event, payload));
  changes.onReconnect(() => void io.emit('resync'));

  app.addHook('onReady', () => changes.start());
  app.addHook('preClose', async () => {
    // Closing the transports lets clients reconnect to another process; a socket-level disconnect would not.
    io.engine.close();
    await changes.stop();
  });

  const realtime: Realtime = {
    io,
    events,
    changes,
    onClose: handler => void app.addHook('preClose', async () => handler()),
  };
  app.decorate('realtime', realtime);
  return realtime;
}
