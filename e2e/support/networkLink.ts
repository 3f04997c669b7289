import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * A TCP proxy between one phone and the API. Cutting it drops WebSockets as well as requests, and, unlike the
 * browser's offline mode, still lets the preview reload, as an installed app can.
 */
export async function createNetworkLink(apiUrl: string) {
  const { hostname, port } = new URL(apiUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const upstream = connect({ port: Number(port), host: hostname, noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => sockets.delete(socket));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setConnected,
    close() {
      setConnected(false);
      server.close();
    },
  };
}
