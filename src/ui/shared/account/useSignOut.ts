import { useTranslation } from 'react-i18next';
import { signOut } from '../../../data/auth/sessionActions';
import { useOutbox } from '../../../data/outbox/hooks';
import { useAppDispatch } from '../../../data/store/hooks';
import { useConfirm } from '../components';

/** Returns a function that asks for confirmation, with a warning about unsent match changes, and signs out. */
export function useSignOut(beforeSignOut?: () => Promise<unknown>): () => Promise<void> {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const outbox = useOutbox();
  const confirm = useConfirm();

  return async () => {
    const count = Object.values(outbox.getQueues()).reduce((sum, queue) => sum + queue.entries.length, 0);
    const text =
      count > 0
        ? { title: t('signOut.unsentTitle'), message: t('signOut.unsentMessage', { count }) }
        : { title: t('signOut.title'), message: t('signOut.message') };
    if (await confirm({ ...text, confirmLabel: t('signOut.confirm'), destructive: true })) {
      await beforeSignOut?.();
      dispatch(signOut());
    }
  };
}
