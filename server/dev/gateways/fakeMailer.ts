import type { Mail, Mailer } from '../../src/gateways/mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    return Promise.resolve();
  }
}
