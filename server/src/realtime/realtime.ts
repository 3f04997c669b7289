import { Server } from 'socket.io';
import type { AppContext } from '../context';
import type { ApiApp } from '../http/apiApp';
import { ChangeListener } from './changeListener';
import { HandshakeGuard } from './HandshakeGuard';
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
const HANDSHAKE_TIMEOUT_MS = 20_000;

export function attachRealtime(app: ApiApp, context: AppContext): Realtime {
  const handshakeGuard = new HandshakeGuard(context);
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    // The message is sent only with a refusal.
    allowRequest: (request, callback) => callback('RATE_LIMITED', handshakeGuard.admitUpgrade(request)),
  });
  const events = new SocketEventRouter<PlayerSocket>(context.logger);
  const changes = new ChangeListener(context.config.DATABASE_URL, context.logger);

  io.use((socket, next) => void handshakeGuard.admitSocket(socket).then(next));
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
