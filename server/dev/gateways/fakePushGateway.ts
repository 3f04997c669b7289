import type { PushGateway, PushPayload, PushToken } from '../../src/gateways/pushGateway';

export class FakePushGateway implements PushGateway {
  readonly registeredTokens: PushToken[] = [];
  private readonly sentPushes: { userId: string; payload: PushPayload }[] = [];

  register(token: PushToken): Promise<void> {
    this.registeredTokens.push(token);
    return Promise.resolve();
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    this.sentPushes.push({ userId, payload });
    return Promise.resolve();
  }

  listSentPayloads(userId: string): PushPayload[] {
    return this.sentPushes.filter(push => push.userId === userId).map(push => push.payload);
  }
}
