import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { getBackdropColor } from '../../../shared/match';
import { getKit, type ColorName, type KitOwner } from '../../../shared/theme';

/** Fills its parent with the team's main colour, fading downwards into `endColor`. */
export function TeamBackdrop({ team, endColor }: { team: KitOwner; endColor: ColorName }): ReactElement {
  const theme = useTheme();
  const { GradientView } = useDeviceServices();
  const colors = [getBackdropColor(theme, getKit(team)[0]), theme.colors[endColor]];
  return <GradientView colors={colors} angle={180} style={StyleSheet.absoluteFill} />;
}
