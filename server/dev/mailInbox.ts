import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface MailInbox {
  smtpUrl: string;
  getLatestCode(email: string): string | undefined;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps the latest sign-in code of each address. Port 0 takes a free port. */
export async function startMailInbox(port = 0, onCode?: (email: string, code: string) => void): Promise<MailInbox> {
  const codesByEmail = new Map<string, string>();

  function storeCode(email: string, text: string): void {
    const code = /\b\d{6}\b/.exec(text)?.[0];
    if (code) {
      codesByEmail.set(email, code);
      onCode?.(email, code);
    }
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        session.envelope.rcptTo.forEach(recipient => storeCode(recipient.address, mail.text ?? ''));
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getLatestCode: email => codesByEmail.get(email),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
