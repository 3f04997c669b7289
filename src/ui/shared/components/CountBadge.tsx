import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

const Bubble = styled.View`
  min-width: 20px;
  padding: 2px 5px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.live};
`;

export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <Bubble>
      <Text variant="captionStrong" color="white" align="center" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </Bubble>
  );
}
