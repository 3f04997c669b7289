import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { connectionRestored, messageErrorChanged, NO_CONNECTION_CODE } from '../../../../data/chat/unsentMessagesSlice';
import { useRealtimeClient } from '../../../../data/realtime/hooks';
import { useAppDispatch } from '../../../../data/store/hooks';
import { Button, Row, Text } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

export function SendFailure({ messageId, errorCode }: { messageId: string; errorCode: string }): ReactElement {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const isWaiting = errorCode === NO_CONNECTION_CODE;

  function retrySend(): void {
    client.connect();
    // Waiting messages are retried together, which keeps their order.
    dispatch(isWaiting ? connectionRestored() : messageErrorChanged({ id: messageId, errorCode: null }));
  }

  return (
    <Row justify="flex-end">
      <Text role="alert" variant="caption" color={isWaiting ? 'textSecondary' : 'danger'} align="right">
        {isWaiting ? t('waitingForSignal') : getErrorMessage({ code: errorCode })}
      </Text>
      <Button compact variant="text" label={t('retry')} onPress={retrySend} />
    </Row>
  );
}
