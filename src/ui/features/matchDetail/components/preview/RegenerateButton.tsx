import { MINUTE_MS } from '@rondo/football-rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Text } from '../../../../shared/components';
import { useClockValue } from '../../../../shared/match';

// The phone's estimate of server time can lag slightly, which would round a full hour up to 61 minutes.
const MAX_WAIT_MINUTES = 60;

interface RegenerateButtonProps {
  availableAt: string;
  isGenerating: boolean;
  onPress: () => void;
}

/** Shows the time remaining until the server allows a new preview, and then the button. */
export function RegenerateButton({ availableAt, isGenerating, onPress }: RegenerateButtonProps): ReactElement {
  const { t } = useTranslation('preview');
  const minuteCount = useClockValue(now => Math.max(0, Math.ceil((Date.parse(availableAt) - now) / MINUTE_MS)));
  if (minuteCount === 0) {
    return (
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={t('regenerate')}
        loading={isGenerating}
        onPress={onPress}
      />
    );
  }
  return (
    <Row gap="xs" justify="center">
      <Icon name="timer-sand" size={16} color="textSecondary" />
      <Text variant="label" color="textSecondary">
        {t('regenerateIn', { count: Math.min(minuteCount, MAX_WAIT_MINUTES) })}
      </Text>
    </Row>
  );
}
