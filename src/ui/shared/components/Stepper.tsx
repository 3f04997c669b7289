import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlLabel } from './ControlLabel';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useChangeAnnouncement } from './useAnnouncement';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  step?: number;
  description?: string;
  /** Shows only the buttons and the value. `label` still names the buttons. */
  hideLabel?: boolean;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, value, min, max, onChange, step = 1, description, hideLabel } = props;
  const { t } = useTranslation();
  useChangeAnnouncement(`${label}: ${value}`);
  return (
    <Row gap={hideLabel ? undefined : 'xs'}>
      {!hideLabel && <ControlLabel label={label} description={description} />}
      <IconButton
        icon="minus"
        variant="outlined"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="numberMedium" align="center" style={{ minWidth: hideLabel ? 36 : 40 }}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="outlined"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
