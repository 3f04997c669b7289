import { useTranslation } from 'react-i18next';
import { signOut } from '../../../data/auth/sessionActions';
import { isWaitingToBeSent, selectUnsentMessages } from '../../../data/chat/unsentMessagesSlice';
import { selectNextQueuedImage } from '../../../data/media/imageQueueSlice';
import { useOutbox } from '../../../data/outbox/hooks';
import { useAppStore } from '../../../data/store/hooks';
import { useConfirm } from '../components';

/** Returns a function that asks for confirmation, with a warning about anything unsent, and signs out. */
export function useSignOut(beforeSignOut?: () => Promise<unknown>): () => Promise<void> {
  const { t } = useTranslation('auth');
  const store = useAppStore();
  const outbox = useOutbox();
  const confirm = useConfirm();

  return async () => {
    const state = store.getState();
    const changeCount = Object.values(outbox.getQueues()).reduce((sum, queue) => sum + queue.entries.length, 0);
    const messageCount = selectUnsentMessages(state).filter(isWaitingToBeSent).length;
    const warnings = [
      changeCount > 0 && t('signOut.unsentMessage', { count: changeCount }),
      selectNextQueuedImage(state) !== undefined && t('signOut.unsentPicture'),
      messageCount > 0 && t('signOut.unsentChat', { count: messageCount }),
    ].filter(Boolean);
    const text = {
      title: t(warnings.length > 0 ? 'signOut.unsentTitle' : 'signOut.title'),
      message: warnings.length > 0 ? warnings.join('\n\n') : t('signOut.message'),
    };
    if (await confirm({ ...text, confirmLabel: t('signOut.confirm'), destructive: true })) {
      await beforeSignOut?.();
      store.dispatch(signOut());
    }
  };
}
