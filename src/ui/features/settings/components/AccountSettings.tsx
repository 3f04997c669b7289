import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../../../data/auth/deleteAccount';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { useAppDispatch } from '../../../../data/store/hooks';
import { useSignOut } from '../../../shared/account/useSignOut';
import { CardList, ListRow, Section, useConfirm, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { id, email } = useCurrentUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const text = { title: t('deletion.title'), message: t('deletion.message'), confirmLabel: t('deletion.confirm') };
    if (!(await confirm({ ...text, destructive: true }))) {
      return;
    }
    setIsDeleting(true);
    const error = await dispatch(deleteAccount(id));
    if (error !== undefined) {
      setIsDeleting(false);
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Section title={t('account.title')}>
      <CardList>
        <ListRow icon="logout" title={t('account.signOut')} subtitle={email} onPress={() => void signOut()} />
        <ListRow
          destructive
          icon="trash-can-outline"
          title={t('deletion.action')}
          disabled={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      </CardList>
    </Section>
  );
}
