import type { RequestBuilder, RequestBuilders } from './builders';

const LINK_TARGET_REQUESTS: RequestBuilder[] = [
  async scenario => ({ params: { kind: 'matches', id: (await scenario.scheduleMatch()).match.id } }),
  async scenario => ({ params: { kind: 'tournaments', id: (await scenario.createDraft()).id } }),
];

export const PUBLIC_LINK_REQUESTS: RequestBuilders = {
  ensurePublicLink: LINK_TARGET_REQUESTS,
  revokePublicLink: LINK_TARGET_REQUESTS,
};
