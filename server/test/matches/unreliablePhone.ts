import { randomUUID } from 'node:crypto';
import { Outbox, projectMatch } from '../../../src/data/outbox/core';
import type { TestPlayer } from '../support/testServer';

export const FAULTS = ['dropRequest', 'loseResponse', 'duplicateNow', 'duplicateLater', 'serverError'] as const;
export type Fault = (typeof FAULTS)[number] | null;

/** The app's real outbox, on storage that outlasts a restart and a network that applies one fault to each request. */
export class UnreliablePhone {
  outbox;
  now = Date.now();
  private readonly deviceId = randomUUID();
  private readonly storedItems = new Map<string, string>();
  private readonly delayedRequests = [];
  private readonly activeRequests = [];

  /** The network is reliable once `faults` is used up. */
  constructor(
    private readonly player: TestPlayer,
    private readonly faults: Fault[],
  ) {}

  /** Kills the app, even in the middle of a request, and launches it again. */
  async restart() {
    this.outbox?.close();
    const outbox = await Outbox.open({
      accountId: this.player.id,
      deviceId: this.deviceId,
      storage: {
        getItem: async key => this.storedItems.get(key) ?? null,
        // A killed app writes nothing more.
        setItem: async (key, value) => void (this.outbox === outbox && this.storedItems.set(key, value)),
      },
      sendRequest: request => this.sendWithFault(request),
      createUuid: randomUUID,
      now: () => this.now,
      getClockOffsetMs: () => 0,
    });
    this.outbox = outbox;
  }

  getQueue(matchId: string) {
    return this.outbox.getQueues()[matchId];
  }

  getDisplayedMatch(matchId: string) {
    const { match, entries } = this.getQueue(matchId);
    return projectMatch(match, entries);
  }

  /** Syncs over a reliable network, then delivers the delayed duplicates and stops. */
  async drainAndStop() {
    this.faults.length = 0;
    // The first call may only join an attempt that has already met its fault.
    await this.outbox.sync();
    await this.outbox.sync();
    this.outbox.close();
    this.deliverDelayedRequests();
    await Promise.all(this.activeRequests);
  }

  deliverDelayedRequests() {
    this.delayedRequests.splice(0).forEach(request => void this.deliverRequest(request));
  }

  private deliverRequest({ method, url, body }) {
    const response = this.player.sendRequest(method, url, body);
    this.activeRequests.push(response);
    return response;
  }

  private async sendWithFault(request) {
    switch (this.faults.shift()) {
      case 'dropRequest':
        throw new Error('The request was dropped');
      case 'serverError':
        return { status: 502, body: null };
      case 'loseResponse':
        await this.deliverRequest(request);
        throw new Error('The response was lost');
      case 'duplicateNow':
        void this.deliverRequest(request);
        break;
      case 'duplicateLater':
        this.delayedRequests.push(request);
        break;
    }
    return this.deliverRequest(request);
  }
}
