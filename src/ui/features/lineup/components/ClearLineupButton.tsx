import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '../../../shared/components';

export function ClearLineupButton({ sideName, onClear }: { sideName: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation('lineup');
  const confirm = useConfirm();
  const confirmClear = (): Promise<boolean> =>
    confirm({
      title: t('clear.title'),
      message: t('clear.message', { sideName }),
      confirmLabel: t('clear.confirm'),
      destructive: true,
    });
  return (
    <Button
      compact
      variant="dangerText"
      label={t('clear.action')}
      onPress={() => void confirmClear().then(isConfirmed => isConfirmed && onClear())}
    />
  );
}
