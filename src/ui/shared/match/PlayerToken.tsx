import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, Text } from '../components';
import { formatInitials } from '../i18n';
import { getReadableTextColor } from '../theme';
import { shortenPlayerName } from './matchText';
import { PITCH_TOKEN_SIZE } from './Pitch';

export const TokenCircle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${PITCH_TOKEN_SIZE}px;
  height: ${PITCH_TOKEN_SIZE}px;
  border-radius: ${PITCH_TOKEN_SIZE / 2}px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.white};
`;

export function TokenCaption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="white" align="center" numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {text}
    </Text>
  );
}

interface PlayerTokenProps {
  name: string;
  shirtNumber: number | null;
  color: string;
  /** Marks that are positioned relative to the circle. */
  children?: ReactNode;
}

/** A player on the pitch: the shirt number, or initials without one, above the surname. */
export function PlayerToken({ name, shirtNumber, color, children }: PlayerTokenProps): ReactElement {
  return (
    <Column align="center" gap="xxs">
      <TokenCircle style={{ backgroundColor: color }}>
        <Text variant="number" tint={getReadableTextColor(color)} allowFontScaling={false}>
          {shirtNumber ?? formatInitials(name)}
        </Text>
        {children}
      </TokenCircle>
      <Column style={{ alignSelf: 'stretch' }}>
        <TokenCaption text={shortenPlayerName(name)} />
      </Column>
    </Column>
  );
}
