import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from: { name: 'Rondo', address: config.MAIL_FROM } });
      } catch (error) {
        // The original message can quote the recipient's address, and a job's error is logged and stored.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed: code ${code}, responseCode ${responseCode ?? 'none'}`);
      }
    },
  };
}
