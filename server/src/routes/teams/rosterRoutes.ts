import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema, noContentSchema } from '../../http/schemas';
import { acceptInvite, createInvite, getInvite, revokeInvites } from './inviteService';
import { addMember, changeMember, removeMember } from './rosterService';
import * as schemas from './schemas';
import { getTeam } from './teamService';

const tags = ['Teams'];
const teamResponse = { 200: schemas.teamSchema };

export function registerMemberRoutes(app: ApiApp, context: AppContext): void {
  app.post(
    '/teams/:id/members',
    {
      schema: {
        operationId: 'addTeamMember',
        tags,
        params: idParamsSchema,
        body: schemas.newMemberSchema,
        response: teamResponse,
      },
    },
    async ({ userId, params, body }) => {
      await addMember(context, userId, params.id, body);
      return getTeam(context, userId, params.id);
    },
  );

  app.patch(
    '/teams/:id/members/:memberId',
    {
      schema: {
        operationId: 'updateTeamMember',
        tags,
        params: schemas.memberParamsSchema,
        body: schemas.memberChangesSchema,
        response: teamResponse,
      },
    },
    async ({ userId, params, body }) => {
      await changeMember(context, userId, { teamId: params.id, memberId: params.memberId }, body);
      return getTeam(context, userId, params.id);
    },
  );

  app.delete(
    '/teams/:id/members/:memberId',
    { schema: { operationId: 'removeTeamMember', tags, params: schemas.memberParamsSchema, response: teamResponse } },
    async ({ userId, params }) => {
      await removeMember(context, userId, { teamId: params.id, memberId: params.memberId });
      return getTeam(context, userId, params.id);
    },
  );
}

export function registerInviteRoutes(app: ApiApp, context: AppContext): void {
  const inviteTags = ['TeamInvites'];
  const params = schemas.inviteParamsSchema;

  app.post(
    '/teams/:id/invites',
    {
      schema: {
        operationId: 'createTeamInvite',
        tags: inviteTags,
        params: idParamsSchema,
        response: { 200: schemas.inviteLinkSchema },
      },
    },
    request => createInvite(context, request.userId, request.params.id),
  );

  app.delete(
    '/teams/:id/invites',
    {
      schema: {
        operationId: 'revokeTeamInvites',
        tags: inviteTags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeInvites(context, request.userId, request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/team-invites/:token',
    { schema: { operationId: 'getTeamInvite', tags: inviteTags, params, response: { 200: schemas.inviteSchema } } },
    request => getInvite(context, request.userId, request.params.token),
  );

  app.post(
    '/team-invites/:token/accept',
    { schema: { operationId: 'acceptTeamInvite', tags, params, response: teamResponse } },
    async request =>
      getTeam(context, request.userId, await acceptInvite(context, request.userId, request.params.token)),
  );
}
