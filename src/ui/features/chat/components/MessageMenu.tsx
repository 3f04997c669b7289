import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageRemoved } from '../../../../data/chat/unsentMessagesSlice';
import { useAppDispatch } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { ActionSheet, Text, useToast } from '../../../shared/components';
import { useReportAction } from '../../../shared/safety/useReportAction';
import type { ThreadEntry } from '../model/threadEntries';

export function MessageMenu({
  entry,
  visible,
  onClose,
}: {
  entry: ThreadEntry;
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { clipboard } = useDeviceServices();
  const { reportAction, reportSheet } = useReportAction('message', entry.id);

  function copyText(): void {
    clipboard.setText(entry.text);
    showToast(t('menu.copied'), 'success');
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('menu.title')}
        onClose={onClose}
        actions={[
          { label: t('menu.copy'), icon: 'content-copy', onPress: copyText },
          entry.status === 'received' && reportAction,
          entry.status === 'failed' && {
            label: t('discard'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => dispatch(messageRemoved(entry.id)),
          },
        ]}
      >
        <Text color="textSecondary" numberOfLines={2}>
          {entry.text}
        </Text>
      </ActionSheet>
      {reportSheet}
    </>
  );
}
