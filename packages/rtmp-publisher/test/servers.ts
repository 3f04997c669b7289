import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const NGINX_MODULE_DIRECTORY = process.env.NGINX_MODULE_DIRECTORY ?? '/usr/lib/nginx/modules';
const runningProcesses = new Set();

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + 30_000;
  while (!isSatisfied()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isSatisfied}`);
    await sleep(1);
  }
}

export function stopServers() {
  runningProcesses.forEach(child => child.kill('SIGKILL'));
  runningProcesses.clear();
}

/** ffmpeg's RTMP server, in plain text. It accepts one connection and exits when that ends. */
export async function startFfmpegServer(parentDirectory) {
  const recordingPath = join(mkdtempSync(join(parentDirectory, 'ffmpeg-')), 'recording.flv');
  const url = `rtmp://127.0.0.1:${await findFreePort()}/live/key`;
  const child = await startProcess('ffmpeg', ['-v', 'fatal', '-listen', '1', '-i', url, '-c', 'copy', recordingPath]);
  return {
    url,
    async waitForRecording() {
      await waitUntil(() => child.exitCode !== null);
      return recordingPath;
    },
  };
}

/** nginx-rtmp behind TLS. Like YouTube's ingest, it serves only a client that sends the expected SNI name. */
export async function startNginxServer(parentDirectory) {
  const directory = mkdtempSync(join(parentDirectory, 'nginx-'));
  const [tlsPort, rtmpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const certificateOptions =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1';
  execFileSync('openssl', `${certificateOptions} -keyout key.pem -out certificate.pem`.split(' '), {
    cwd: directory,
    stdio: 'pipe',
  });
  writeFileSync(join(directory, 'error.log'), '');
  writeFileSync(join(directory, 'nginx.conf'), buildNginxConfig(directory, tlsPort, rtmpPort));
  await startProcess('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'error.log']);

  const countLogLines = text => readFileSync(join(directory, 'error.log'), 'utf8').split(text).length - 1;
  return {
    url: `rtmps://localhost:${tlsPort}/live/key`,
    certificate: readFileSync(join(directory, 'certificate.pem')),
    countLogLines,
    /** Each connection overwrites the recording of the one before. */
    async waitForRecording() {
      await waitUntil(() => countLogLines('disconnect, client') === countLogLines('client connected'));
      return join(directory, 'key.flv');
    },
  };
}

function buildNginxConfig(directory, tlsPort, rtmpPort) {
  return `
    load_module ${NGINX_MODULE_DIRECTORY}/ngx_rtmp_module.so;
    load_module ${NGINX_MODULE_DIRECTORY}/ngx_stream_module.so;
    daemon off;
    master_process off;
    pid nginx.pid;
    error_log error.log info;
    events {}
    stream {
      map $ssl_server_name $ingest { localhost 127.0.0.1:${rtmpPort}; }
      server {
        listen 127.0.0.1:${tlsPort} ssl;
        ssl_certificate certificate.pem;
        ssl_certificate_key key.pem;
        proxy_pass $ingest;
      }
    }
    rtmp {
      access_log off;
      server {
        listen 127.0.0.1:${rtmpPort};
        application live { live on; record all; record_path ${directory}; }
      }
    }`;
}

async function startProcess(command, commandArguments) {
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn(command, commandArguments, { env, stdio: ['ignore', 'ignore', 'inherit'] });
  runningProcesses.add(child);
  await once(child, 'spawn');
  return child;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
