import type { Scenario } from '../support/Scenario';

export interface ValidRequest {
  /** Who sends it. The default is the scenario's owner. */
  sender?: object;
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** The JSON body, the payload of a socket event, or a FormData. */
  body?: unknown;
}

export type RequestBuilder = (scenario: Scenario) => ValidRequest | Promise<ValidRequest>;

/**
 * Maps an operationId or a socket event to a request that succeeds, or to one for each form that its input can take.
 * A paginated route needs at least two items, so that it returns a cursor.
 */
export type RequestBuilders = Record<string, RequestBuilder | RequestBuilder[]>;

export const buildEmptyRequest: RequestBuilder = () => ({});

/** Calls `createItem` twice, so that the list has a second page. */
export function buildListRequest(createItem, query = {}): RequestBuilder {
  return async scenario => {
    await createItem(scenario);
    await createItem(scenario);
    return { query };
  };
}
