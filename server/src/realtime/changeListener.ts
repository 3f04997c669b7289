import pg from 'pg';
import type { Logger } from '../logger';
import { CHANGE_CHANNEL, type Topic, type TopicMessage } from './topics';

type Handler<Payload> = (payload: Payload) => void | Promise<void>;

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Holds the process's LISTEN connection, and restores it when it fails. */
export class ChangeListener {
  private readonly handlersByTopic = new Map<string, Handler<unknown>[]>();
  private readonly reconnectHandlers: Handler<void>[] = [];
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Handlers start in commit order, but asynchronous ones are not awaited and can overlap. */
  subscribe<Payload>(topic: Topic<Payload>, handler: Handler<Payload>): void {
    const handlers = this.handlersByTopic.get(topic.name) ?? [];
    this.handlersByTopic.set(topic.name, [...handlers, handler as Handler<unknown>]);
  }

  /** Messages published while the connection was down are lost, so `handler` must re-read current state. */
  onReconnect(handler: Handler<void>): void {
    this.reconnectHandlers.push(handler);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', err => this.logger.warn({ err }, 'LISTEN connection failed'));
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload }) => this.dispatchMessage(JSON.parse(payload ?? '') as TopicMessage));
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (!this.isStopped) {
      clearTimeout(this.reconnectTimer);
      this.reconnectTimer = setTimeout(() => void this.reconnect(), RECONNECT_DELAY_MS);
    }
  }

  private async reconnect(): Promise<void> {
    try {
      await this.start();
    } catch (err) {
      this.logger.warn({ err }, 'LISTEN connection could not be restored');
      await this.client?.end();
      this.scheduleReconnect();
      return;
    }
    this.reconnectHandlers.forEach(handler => void this.runHandler(handler, undefined));
  }

  private dispatchMessage({ topic, payload }: TopicMessage): void {
    this.handlersByTopic.get(topic)?.forEach(handler => void this.runHandler(handler, payload));
  }

  private async runHandler<Payload>(handler: Handler<Payload>, payload: Payload): Promise<void> {
    try {
      await handler(payload);
    } catch (err) {
      this.logger.error({ err }, 'Change handler failed');
    }
  }
}
