import { expect, it } from 'vitest';
import { z } from 'zod';
import { errorBodySchema } from '../../src/http/errors';
import { setUpTestServer } from '../support/testServer';
import { applyMutation, listCursorMutations, listMutations, type Mutation } from './support/malformedValues';
import { ROUTE_CASES, sendOperation, SOCKET_EVENT_CASES } from './support/operations';
import { Scenario } from './support/Scenario';

const TEST_TIMEOUT_MS = 300_000;

const server = setUpTestServer();

async function prepareRoute(routeCase) {
  const scenario = await Scenario.create(server);
  const request = await routeCase.buildRequest(scenario);
  const send = changedRequest => sendOperation(server, request.sender ?? scenario.owner, routeCase, changedRequest);
  return { scenario, request, send };
}

/** Gives an acknowledgement the form of an HTTP response. */
async function prepareSocketEvent({ name, buildRequest }) {
  const scenario = await Scenario.create(server);
  const socket = await scenario.owner.connect();
  async function send({ body }) {
    const { ok, data, error } = await socket.emitWithAck(name, body);
    return ok ? { status: 200, body: data } : { status: error.code === 'INTERNAL_ERROR' ? 500 : 400, body: error };
  }
  return { scenario, request: await buildRequest(scenario), send };
}

function isAcceptable({ status, body }) {
  return status < 300 || (status >= 400 && status < 500 && errorBodySchema.strict().safeParse(body).success);
}

/**
 * Sends the valid request with one value replaced at a time, and describes each unacceptable response. After a stored
 * change it reads the data back, and prepares new data so that the next request is not refused for the old one's sake.
 */
async function listFailures(prepare, mutations: Mutation[], { isWrite }) {
  const failures = [];
  let prepared = await prepare();
  for (const mutation of mutations) {
    const sendMutation = () => prepared.send(applyMutation(prepared.request, mutation));
    let response = await sendMutation();
    if (response.status === 429) {
      prepared = await prepare();
      response = await sendMutation();
    }
    const responses = [response];
    if (isWrite && response.status < 300 && !response.body?.rejection) {
      const { owner, readPaths } = prepared.scenario;
      responses.push(...(await Promise.all(readPaths.map(owner.get))));
      prepared = await prepare();
    }
    const input = `${mutation.path.join('.')} = ${JSON.stringify(mutation.value)?.slice(0, 120)}`;
    failures.push(...responses.filter(item => !isAcceptable(item)).map(({ status }) => `${status} for ${input}`));
  }
  return failures;
}

async function listRouteMutations(routeCase) {
  const { request, send } = await prepareRoute(routeCase);
  const { params, query, body } = routeCase.schemas;
  const response = await send(applyMutation(request, { path: ['query', 'limit'], value: 1 }));
  expect(response, 'the valid request').toSatisfy(({ status }) => status < 300 && !response.body?.rejection);

  const urlMutations = [
    ...listMutations(params, request.params, ['params']),
    ...listMutations(query, request.query ?? {}, ['query']),
  ].filter(({ path }) => path.length > 1);
  return [
    ...urlMutations,
    ...(query.properties.cursor ? listCursorMutations(response.body.nextCursor) : []),
    ...(body ? listMutations(body, request.body, ['body']) : []),
  ];
}

it.each(ROUTE_CASES.map(item => [item.title, item]))(
  '%s accepts each malformed value or refuses it with a standard 4xx',
  async (_title, routeCase) => {
    const mutations = await listRouteMutations(routeCase);

    const failures = await listFailures(() => prepareRoute(routeCase), mutations, {
      isWrite: routeCase.method !== 'GET',
    });

    expect(failures).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

it.each(SOCKET_EVENT_CASES.map(item => [item.title, item]))(
  'the socket event %s accepts each malformed value or refuses it with a standard error',
  async (_title, eventCase) => {
    const schema = z.toJSONSchema(server.app.realtime.events.getPayloadSchemas().get(eventCase.name), { io: 'input' });
    const mutations = listMutations(schema, (await prepareSocketEvent(eventCase)).request.body, ['body']);

    expect(await listFailures(() => prepareSocketEvent(eventCase), mutations, { isWrite: true })).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
