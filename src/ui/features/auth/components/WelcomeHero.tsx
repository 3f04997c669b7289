import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Column, Row, Text } from '../../../shared/components';
import { RondoMark } from './RondoMark';
import { WelcomeArtwork } from './WelcomeArtwork';

// The height of the logo and the tagline with their padding, at the default font scale.
const MIN_HEIGHT_WITH_TAGLINE = 232;

const styles = StyleSheet.create({
  // The hero gives up its height to the form on a small phone and under the keyboard.
  hero: { flex: 1, overflow: 'hidden' },
  tagline: { fontSize: 48, lineHeight: 52, textTransform: 'uppercase' },
});

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { GradientView } = useDeviceServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  const hasTaglineSpace = height - insets.top >= MIN_HEIGHT_WITH_TAGLINE * fontScale;
  return (
    <Column
      justify="flex-end"
      gap="md"
      padding="lg"
      style={[styles.hero, { paddingTop: insets.top }]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <GradientView colors={[colors.hero, colors.background]} style={StyleSheet.absoluteFill} />
      {hasTaglineSpace && (
        <Svg aria-hidden viewBox="0 0 390 420" preserveAspectRatio="xMidYMin slice" style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={colors.primary} strokeOpacity={0.22} strokeWidth={2} transform="rotate(-14 290 130)">
            <Circle cx={290} cy={130} r={104} />
            <Circle cx={290} cy={130} r={4} fill={colors.primary} fillOpacity={0.4} />
            <Path d="M-80 130H480" />
          </G>
        </Svg>
      )}
      <WelcomeArtwork />
      <Row gap="md">
        <RondoMark size={52} />
        <Text role="heading" variant="title">
          {t('common:appName')}
        </Text>
      </Row>
      {hasTaglineSpace && (
        <Column gap="xs">
          <Text variant="score" maxFontSizeMultiplier={1.1} style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
          <Text color="textSecondary">{t('signIn.pitch')}</Text>
        </Column>
      )}
    </Column>
  );
}
