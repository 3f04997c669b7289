import { buildEmptyRequest, buildListRequest, type RequestBuilder, type RequestBuilders } from './builders';

const addressOtherPlayer: RequestBuilder = async scenario => ({ params: { id: (await scenario.createPlayer()).id } });
const addressRequester: RequestBuilder = async scenario => ({ params: { id: await scenario.receiveRequest() } });

export const SOCIAL_REQUESTS: RequestBuilders = {
  searchPlayers: buildListRequest(scenario => scenario.createPlayer(), { query: 'Alex', city: 'London' }),
  listCircle: buildListRequest(scenario => scenario.receiveRequest(), { group: 'requests_received' }),
  listRivals: buildEmptyRequest,
  getCirclePlayer: ({ owner }) => ({ params: { id: owner.id } }),
  requestConnection: addressOtherPlayer,
  acceptConnection: addressRequester,
  declineConnection: addressRequester,
  removeConnection: addressRequester,
  blockPlayer: addressOtherPlayer,
  unblockPlayer: addressOtherPlayer,
  createReport: async scenario => ({
    body: { targetType: 'user', targetId: (await scenario.createPlayer()).id, reason: 'spam' },
  }),
  listChats: buildListRequest(scenario => scenario.receiveMessage()),
  async getThread(scenario) {
    const sender = await scenario.createPlayer();
    await scenario.receiveMessage(sender);
    await scenario.receiveMessage(sender);
    return { params: { id: sender.id } };
  },
  listNotifications: buildListRequest(scenario => scenario.receiveRequest()),
  markNotificationsRead: () => ({ body: { through: new Date().toISOString() } }),
  getUnreadCounts: buildEmptyRequest,
  getNotificationPreferences: buildEmptyRequest,
  setNotificationPreference: () => ({ body: { category: 'messages', isMuted: true } }),
};
