import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from '../../../shared/components';

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  width: 83px;
  min-height: 66px;
  padding: 4px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.raised : theme.colors.surface)};
`;

/** A shirt number or a symbol above a caption. Four fit across a phone. */
export function PlayerTile({ symbol, caption }: { symbol: string | number; caption: string }): ReactElement {
  return (
    <Tile>
      <Text variant="numberMedium" maxFontSizeMultiplier={1.15}>
        {symbol}
      </Text>
      <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.15} style={{ maxWidth: '100%' }}>
        {caption}
      </Text>
    </Tile>
  );
}
