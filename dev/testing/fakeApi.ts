export const API_BASE_URL = 'http://api.test';

type Responder = (request: { body: unknown; query: URLSearchParams }) => unknown;

/** Keys are `METHOD /path`. A value is a JSON body, a `Response`, or a function that returns one of them or a promise. */
export type ApiRoutes = Record<string, Responder | object | null>;

export function buildErrorResponse(status: number, code: string, details?: object) {
  return Response.json({ code, message: code, details }, { status });
}

/** Replaces `fetch`. A request without a route fails as it does without a connection. */
export function installFakeApi(routes: ApiRoutes) {
  const requests: { route: string; body: unknown; query: URLSearchParams }[] = [];
  globalThis.fetch = async (request: Request) => {
    const { pathname, searchParams: query } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const text = await request.text();
    const body = request.headers.get('content-type') === 'application/json' ? JSON.parse(text) : undefined;
    requests.push({ route, body, query });

    const responder = routes[route];
    if (responder === undefined) {
      throw new TypeError('Network request failed');
    }
    const result = typeof responder === 'function' ? await responder({ body, query }) : responder;
    if (result instanceof Response) {
      return result.clone();
    }
    return result === null ? new Response(null, { status: 204 }) : Response.json(result);
  };
  return { routes, requests };
}
