import { clampNumber } from '@rondo/football-rules/arithmetic';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  label: string;
  color?: ColorName;
}

const Bar = styled.View<{ $color: ColorName }>`
  overflow: hidden;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function ProgressBar({ progress, label, color = 'primary' }: ProgressBarProps): ReactElement {
  const percentage = Math.round(clampNumber(progress, 0, 1) * 100);
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      $color="border"
    >
      <Bar $color={color} style={{ width: `${percentage}%` }} />
    </Bar>
  );
}
