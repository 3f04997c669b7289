import { readFileSync } from 'node:fs';

const clientSource = readFileSync(
  require.resolve('react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketClient.java'),
  'utf8',
);

// A failure means that patch-package has not run, or that an upgrade needs the patch in patches/ to be renewed.
describe('the installed react-native-tcp-socket on Android', () => {
  it('starts TLS through the patched handshake', () => {
    expect(clientSource).toContain('startVerifiedHandshake((SSLSocket) socket, address)');
  });

  it('sends the host as SNI', () => {
    expect(clientSource).toContain('new SNIHostName(host)');
  });

  it('verifies that the certificate names the host', () => {
    expect(clientSource).toContain('getDefaultHostnameVerifier().verify(host, sslSocket.getSession())');
  });
});
