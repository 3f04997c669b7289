import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../components';
import { getContrastRatio } from '../theme';

const MIN_CONTRAST_WITHOUT_OUTLINE = 1.5;

// A white or black kit needs an outline on a card of the same colour.
const Segment = styled.View<{ $color: string }>`
  height: 10px;
  min-width: 6px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  border-width: ${({ theme, $color }) => (getContrastRatio($color, theme.colors.surface) < MIN_CONTRAST_WITHOUT_OUTLINE ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.textSecondary};
  background-color: ${({ $color }) => $color};
`;

/** A bar divided in proportion to `shares`. It is decorative: show the figures beside it. */
export function ShareBar({ shares }: { shares: readonly { value: number; color: string }[] }): ReactElement {
  return (
    <Row aria-hidden style={{ gap: 3 }}>
      {shares.map(
        ({ value, color }, index) => value > 0 && <Segment key={index} $color={color} style={{ flex: value }} />,
      )}
    </Row>
  );
}
