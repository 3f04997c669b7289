import type { ConnectTransport } from '@rondo/rtmp-publisher';
import TcpSocket from 'react-native-tcp-socket';

// Hermes implements btoa, but React Native's types omit it.
declare const btoa: (byteString: string) => string;

const MAX_ARGUMENT_COUNT = 8192;

/** The socket takes Base64. Given bytes, it would encode them in a JavaScript loop; these two calls loop natively. */
function encodeBase64(bytes: Uint8Array): string {
  let byteString = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    byteString += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return btoa(byteString);
}

export const connectTcpTransport: ConnectTransport = ({ host, port, useTls }, listener) => {
  const connect = useTls ? TcpSocket.connectTLS : TcpSocket.createConnection;
  const socket = connect({ host, port }, () => listener.onOpen());
  socket.on('data', data => listener.onData(data as Uint8Array));
  socket.on('error', error => listener.onClose(error.message));
  socket.on('end', () => listener.onClose('ended by the peer'));
  socket.on('close', () => listener.onClose('closed'));
  return {
    write(bytes, onWritten) {
      socket.write(encodeBase64(bytes), 'base64', error => (error ? listener.onClose(error.message) : onWritten?.()));
    },
    close: () => void socket.destroy(),
  };
};
