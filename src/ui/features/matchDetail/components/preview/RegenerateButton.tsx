import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components';
import { useClockValue } from '../../../../shared/match';

const MINUTE_MS = 60_000;

interface RegenerateButtonProps {
  availableAt: string;
  isGenerating: boolean;
  onPress: () => void;
}

export function RegenerateButton({ availableAt, isGenerating, onPress }: RegenerateButtonProps): ReactElement {
  const { t } = useTranslation('preview');
  const minuteCount = useClockValue(now => Math.max(0, Math.ceil((Date.parse(availableAt) - now) / MINUTE_MS)));
  return (
    <Button
      compact
      variant="secondary"
      icon={minuteCount > 0 ? 'timer-sand' : 'refresh'}
      label={minuteCount > 0 ? t('regenerateIn', { count: Math.min(minuteCount, 60) }) : t('regenerate')}
      disabled={minuteCount > 0}
      loading={isGenerating}
      onPress={onPress}
    />
  );
}
