import type { AppContext } from './context';
import type { ApiApp } from './http/apiApp';
import { startWorker } from './jobs/worker';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(app: ApiApp, context: AppContext): Promise<RunningServer> {
  const url = await app.listen({ host: context.config.HOST, port: context.config.PORT });
  const worker = startWorker(context);
  return {
    url,
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await context.database.destroy();
    },
  };
}

export function stopOnTerminationSignal(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().then(() => process.exit(0)));
  }
}
