import { subscribe } from 'node:diagnostics_channel';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { ROUTE_REQUESTS, SOCKET_EVENT_REQUESTS } from './requests';
import { OPERATIONS } from './support/operations';

// These serve browsers rather than the app, and need no session.
const UNDOCUMENTED_ROUTES = [
  'GET /app/*',
  'GET /app/{kind}/{key}',
  'GET /credits',
  'GET /delete-account',
  'GET /privacy',
  'GET /support',
  'GET /terms',
  'GET /live/{token}/content',
  'GET /live/{token}/preview.jpg',
  'GET /media/{id}',
  'GET /youtube/callback',
];

const registeredRoutes: string[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && !url.startsWith('/assets/')) {
      registeredRoutes.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`);
    }
  }),
);

const server = setUpTestServer();

it('serves no route but those of the OpenAPI file and the listed web routes', () => {
  const documentedRoutes = OPERATIONS.map(({ method, path }) => `${method} ${path}`);

  expect(registeredRoutes.toSorted()).toEqual([...documentedRoutes, ...UNDOCUMENTED_ROUTES].toSorted());
});

it('has a valid request in requests/ for every route of the OpenAPI file', () => {
  expect(Object.keys(ROUTE_REQUESTS).toSorted()).toEqual(OPERATIONS.map(({ name }) => name).toSorted());
});

it('has a valid request in requests/ for every socket event', () => {
  const eventNames = [...server.app.realtime.events.getPayloadSchemas().keys()];

  expect(Object.keys(SOCKET_EVENT_REQUESTS).toSorted()).toEqual(eventNames.toSorted());
});
