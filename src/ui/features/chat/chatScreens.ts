import type { FeatureScreens } from '../../shared/navigation';
import { ChatListScreen } from './screens/ChatListScreen';
import { ChatThreadScreen } from './screens/ChatThreadScreen';

export const chatScreens: FeatureScreens = {
  ChatList: { getComponent: () => ChatListScreen },
  ChatThread: { getComponent: () => ChatThreadScreen },
};
