import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseGuardContext } from './CloseGuardContext';
import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discardChanges.confirm'),
        cancelLabel: t('discardChanges.cancel'),
        destructive: true,
      }),
    [confirm, t],
  );
}

/** Asks before leaving a screen with unsaved changes. Call the returned function after saving, before navigating. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}

/** Asks before the user closes a sheet with unsaved changes. Call it in one child of the `Sheet`. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setCloseGuard = useContext(CloseGuardContext);
  const confirmDiscard = useConfirmDiscard();
  useEffect(() => {
    if (!hasUnsavedChanges) {
      return undefined;
    }
    setCloseGuard(confirmDiscard);
    return () => setCloseGuard(null);
  }, [hasUnsavedChanges, confirmDiscard, setCloseGuard]);
}
