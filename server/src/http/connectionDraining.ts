import type { ApiApp } from './apiApp';

/** Closes each connection after its response once shutdown starts. Keep-alive would delay the exit by 72 seconds. */
export function registerConnectionDraining(app: ApiApp): void {
  let isClosing = false;
  app.addHook('preClose', done => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    if (isClosing) {
      void reply.header('connection', 'close');
    }
    done(null, payload);
  });
}
