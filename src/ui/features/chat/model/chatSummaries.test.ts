import { buildChatSummaries } from './chatSummaries';

const BEN_CHAT = { id: 'chat-1', otherUserId: 'ben' };

it('lists the recipient of an unsent first message above the stored chats', () => {
  const summaries = buildChatSummaries([BEN_CHAT], [{ id: 'message-1', recipientId: 'cal' }]);

  expect(summaries.map(summary => summary.otherUserId)).toEqual(['cal', 'ben']);
});

it('gives a stored chat its newest unsent message', () => {
  const unsentMessages = ['message-1', 'message-2'].map(id => ({ id, recipientId: 'ben' }));

  expect(buildChatSummaries([BEN_CHAT], unsentMessages)).toMatchObject([
    { chat: BEN_CHAT, unsentMessage: { id: 'message-2' } },
  ]);
});
