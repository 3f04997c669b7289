import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { formatInitials } from '../i18n';
import { AVATAR_GRADIENTS, FONTS, selectBySeed } from '../theme';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  /** Null for a deleted account. */
  name: string | null;
  photoUrl?: string | null;
  size?: number;
}

const Circle = styled.View`
  overflow: hidden;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

/** The initials stay visible until the photo has loaded. The avatar is decorative: show the name beside it. */
export function Avatar({ name, photoUrl, size = 40 }: AvatarProps): ReactElement {
  const { GradientView } = useDeviceServices();
  const initialsStyle = { fontFamily: FONTS.bold, fontSize: size * 0.37, lineHeight: size * 0.5 };
  return (
    <Circle aria-hidden style={{ width: size, height: size }}>
      {name ? (
        <>
          <GradientView
            colors={[...selectBySeed(AVATAR_GRADIENTS, name)]}
            angle={150}
            style={StyleSheet.absoluteFill}
          />
          <Text color="white" allowFontScaling={false} style={initialsStyle}>
            {formatInitials(name)}
          </Text>
        </>
      ) : (
        <Icon name="account" size={size * 0.6} color="textSecondary" />
      )}
      {photoUrl ? <RemoteImage url={photoUrl} /> : null}
    </Circle>
  );
}
