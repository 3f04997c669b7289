import { idParamsSchema, noContentSchema } from '../../http/schemas';

export const TAGS = ['Tournaments'];

/** The common part of the schema of a route that reads a tournament. */
export const READ_SCHEMA = { tags: TAGS, params: idParamsSchema };

/** The common part of the schema of a route that changes a tournament or a fixture, and may change its matches. */
export const CHANGE_SCHEMA = { tags: [...TAGS, 'Matches'], params: idParamsSchema, response: { 204: noContentSchema } };

export function getTarget<Params>(request: { params: Params; userId: string }): Params & { userId: string } {
  return { ...request.params, userId: request.userId };
}

export async function replyWhenDone(
  reply: { code(statusCode: 204): { send(body: null): unknown } },
  change: Promise<void>,
): Promise<void> {
  await change;
  await reply.code(204).send(null);
}
