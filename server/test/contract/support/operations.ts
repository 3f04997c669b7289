import openApi from '../../../openapi.json';
import { ROUTE_REQUESTS, SOCKET_EVENT_REQUESTS } from '../requests';
import type { RequestBuilder, ValidRequest } from '../requests/builders';

function toObjectSchema(parameters, location: 'path' | 'query') {
  const entries = parameters.filter(parameter => parameter.in === location).map(({ name, schema }) => [name, schema]);
  return { type: 'object', properties: Object.fromEntries(entries) };
}

/** Every route of the OpenAPI file. `openSocket` is left out: it only carries the types of the server's events. */
export const OPERATIONS = Object.entries(openApi.paths)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId, parameters = [], requestBody }]) => ({
      name: operationId,
      method: method.toUpperCase(),
      path,
      schemas: {
        params: toObjectSchema(parameters, 'path'),
        query: toObjectSchema(parameters, 'query'),
        body: requestBody?.content['application/json'].schema,
      },
    })),
  )
  .filter(({ name }) => name !== 'openSocket');

function listCases<Subject extends { name: string }>(subject: Subject, builders?: RequestBuilder | RequestBuilder[]) {
  return [builders ?? []].flat().map((buildRequest, index) => ({
    ...subject,
    title: Array.isArray(builders) ? `${subject.name} (${index + 1})` : subject.name,
    buildRequest,
  }));
}

export const ROUTE_CASES = OPERATIONS.flatMap(operation => listCases(operation, ROUTE_REQUESTS[operation.name]));

export const SOCKET_EVENT_CASES = Object.entries(SOCKET_EVENT_REQUESTS).flatMap(([name, builders]) =>
  listCases({ name }, builders),
);

export function encodeUrlValue(value: unknown) {
  return encodeURIComponent((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed());
}

export function buildUrl(path: string, { params, query = {} }: ValidRequest) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => `${name}=${encodeUrlValue(item)}`));
  return `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeUrlValue(params?.[name]))}?${pairs.join('&')}`;
}

export async function sendOperation(server, { headers }, { method, path }, request: ValidRequest) {
  const { body } = request;
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await server.app.inject({
    method,
    url: buildUrl(path, request),
    headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
    payload: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.statusCode, body: response.body === '' ? undefined : response.json() };
}
