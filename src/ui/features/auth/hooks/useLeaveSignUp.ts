import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../../data/auth/sessionActions';
import { useAppDispatch } from '../../../../data/store/hooks';
import { useConfirm, useHardwareBack } from '../../../shared/components';

/** Returns a function that asks for confirmation and signs out. Android Back calls it too. */
export function useLeaveSignUp(): () => void {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  const leaveSignUp = (): void =>
    void confirm({
      title: t('setup.leave.title'),
      message: t('setup.leave.message'),
      confirmLabel: t('setup.leave.confirm'),
      cancelLabel: t('common:discardChanges.cancel'),
      destructive: true,
    }).then(isConfirmed => isConfirmed && dispatch(signOut()));

  useHardwareBack(useIsFocused(), leaveSignUp);
  return leaveSignUp;
}
