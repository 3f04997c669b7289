import { MAX_COMMAND_BATCH_SIZE } from '@rondo/football-rules/match';
import { isCommandEntry } from './projection';
import type {
  CommandEntry,
  OutboxEntry,
  OutboxError,
  OutboxMatchUpdate,
  OutboxRequest,
  Rejection,
  SendRequest,
} from './types';

export interface SendOutcome<Match> {
  acknowledgedIds: string[];
  match?: Match;
  update?: OutboxMatchUpdate | null;
  rejection: Rejection | null;
}

export interface SendContext {
  sendRequest: SendRequest;
  deviceId: string;
  matchId: string;
  /** The version of the queue's match, from which the server can answer with an update instead of the whole match. */
  baseVersion?: number;
}

interface CommandsResponse<Match> {
  rejection: { commandId: string; error: OutboxError } | null;
  match: Match | null;
  update: OutboxMatchUpdate | null;
}

type Reply<Body> = { ok: true; body: Body } | { ok: false; status: number; error: OutboxError };

const TRANSIENT_STATUSES = [401, 408, 429];

function hasField<Name extends string>(body: unknown, name: Name): body is Record<Name, unknown> {
  return typeof body === 'object' && body !== null && name in body;
}

/**
 * Returns a success or a refusal, and throws for any response that is worth retrying. A response that is not the API's,
 * such as a captive portal's page, is recognised by its lack of `expectedField` or of an error code.
 */
async function requestReply<Body>(
  { sendRequest }: SendContext,
  request: OutboxRequest,
  expectedField: string,
): Promise<Reply<Body>> {
  const { status, body } = await sendRequest(request);
  if (status === 204 || (status < 300 && hasField(body, expectedField))) {
    return { ok: true, body: body as Body };
  }
  if (status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status) && hasField(body, 'code')) {
    return { ok: false, status, error: body as OutboxError };
  }
  throw new Error(`${request.method} ${request.url} returned status ${status}`);
}

function getMatchUrl({ matchId, deviceId }: SendContext): string {
  return `/matches/${matchId}?deviceId=${deviceId}`;
}

/** Returns undefined when the server refuses the request. */
async function fetchMatch<Match>(context: SendContext): Promise<Match | undefined> {
  const reply = await requestReply<Match>(context, { method: 'GET', url: getMatchUrl(context) }, 'matchVersion');
  return reply.ok ? reply.body : undefined;
}

function getStoredCommandIds({ details }: OutboxError): string[] {
  return hasField(details, 'storedCommandIds') ? (details.storedCommandIds as string[]) : [];
}

async function sendCommands<Match>(context: SendContext, batch: CommandEntry<Match>[]): Promise<SendOutcome<Match>> {
  const commands = batch.map(entry => entry.command);
  const commandIds = batch.map(entry => entry.id);
  const { deviceId, baseVersion } = context;
  const body = { deviceId, baseVersion, recorderEpoch: batch[0]?.recorderEpoch, commands };
  const url = `/matches/${context.matchId}/commands`;
  const reply = await requestReply<CommandsResponse<Match>>(context, { method: 'POST', url, body }, 'match');

  if (reply.ok) {
    const { rejection, update } = reply.body;
    const match = reply.body.match ?? undefined;
    return rejection
      ? {
          acknowledgedIds: commandIds.slice(0, Math.max(0, commandIds.indexOf(rejection.commandId))),
          match,
          update,
          rejection: { entryId: rejection.commandId, error: rejection.error },
        }
      : { acknowledgedIds: commandIds, match, update, rejection: null };
  }
  // These refusals do not name a command, so halving the batch isolates it.
  const isBatchRefused = reply.status === 400 || reply.status === 413 || reply.error.code === 'COMMAND_ID_REUSED';
  if (isBatchRefused && batch.length > 1) {
    return sendCommands(context, batch.slice(0, Math.ceil(batch.length / 2)));
  }
  const acknowledgedIds = getStoredCommandIds(reply.error);
  const entryId = commandIds.find(id => !acknowledgedIds.includes(id));
  return {
    acknowledgedIds,
    match: await fetchMatch<Match>(context),
    rejection: entryId === undefined ? null : { entryId, error: reply.error },
  };
}

async function sendMatchChange<Match>(
  context: SendContext,
  entry: Exclude<OutboxEntry<Match>, CommandEntry<Match>>,
): Promise<SendOutcome<Match>> {
  const request: OutboxRequest =
    entry.type === 'cancel'
      ? { method: 'DELETE', url: `/matches/${context.matchId}` }
      : entry.type === 'update'
        ? { method: 'PUT', url: getMatchUrl(context), body: entry.body }
        : { method: 'POST', url: entry.url, body: { ...entry.body, id: context.matchId, deviceId: context.deviceId } };
  const reply = await requestReply<Match | null>(context, request, 'matchVersion');

  // A repeated cancellation finds no match.
  if (reply.ok || (entry.type === 'cancel' && reply.status === 404)) {
    return { acknowledgedIds: [entry.id], match: (reply.ok && reply.body) || undefined, rejection: null };
  }
  return { acknowledgedIds: [], rejection: { entryId: entry.id, error: reply.error } };
}

/** Sends the first of `entries`, with the commands that directly follow a command. Throws when a retry is needed. */
export function sendEntries<Match>(
  context: SendContext,
  [firstEntry, ...laterEntries]: [OutboxEntry<Match>, ...OutboxEntry<Match>[]],
): Promise<SendOutcome<Match>> {
  if (!isCommandEntry(firstEntry)) {
    return sendMatchChange(context, firstEntry);
  }
  const batch = [firstEntry];
  for (const entry of laterEntries.slice(0, MAX_COMMAND_BATCH_SIZE - 1)) {
    if (!isCommandEntry(entry) || entry.recorderEpoch !== firstEntry.recorderEpoch) {
      break;
    }
    batch.push(entry);
  }
  return sendCommands(context, batch);
}
