import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, LivePill, RatingTrend, Row, TeamBadge, Text } from '../../../shared/components';
import { EventIcon, MatchBackdrop } from '../../../shared/match';
import { KIT_COLORS } from '../../../shared/theme';

const ARTWORK_HEIGHT = 220;

const styles = StyleSheet.create({
  frame: { width: 320, height: ARTWORK_HEIGHT, position: 'absolute' },
  scoreCard: { marginTop: 34, marginHorizontal: 14, transform: [{ rotate: '-3deg' }] },
  goalCard: { position: 'absolute', top: 0, right: 0, transform: [{ rotate: '4deg' }] },
  ratingCard: { position: 'absolute', bottom: 22, left: 0, transform: [{ rotate: '2deg' }] },
});

function IllustratedCards(): ReactElement {
  const { t } = useTranslation('auth');
  const home = { name: t('signIn.artwork.home'), colours: [KIT_COLORS.red, KIT_COLORS.white] };
  const away = { name: t('signIn.artwork.away'), colours: [KIT_COLORS.blue, KIT_COLORS.yellow] };
  return (
    <Column aria-hidden style={styles.frame}>
      <Card paddingY="lg" style={styles.scoreCard}>
        <MatchBackdrop match={{ home, away }} />
        <Row justify="space-between">
          <TeamBadge team={home} size={64} />
          <Column align="center">
            <Text variant="score" allowFontScaling={false}>
              3 – 2
            </Text>
            <LivePill />
          </Column>
          <TeamBadge team={away} size={64} />
        </Row>
      </Card>
      <Card paddingX="md" paddingY="sm" style={styles.goalCard}>
        <Row gap="sm">
          <EventIcon kind="golazo" />
          <Text variant="label" allowFontScaling={false}>
            {t('signIn.artwork.goal')}
          </Text>
        </Row>
      </Card>
      <Card paddingX="md" paddingY="sm" style={styles.ratingCard}>
        <Row gap="sm">
          <Icon name="podium" color="primary" />
          <Text variant="numberMedium" allowFontScaling={false}>
            1184
          </Text>
          <RatingTrend change={17} />
        </Row>
      </Card>
    </Column>
  );
}

/** Fills the free height of its parent with an illustration of the app, and stays empty when that does not fit. */
export function WelcomeArtwork(): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(0);
  return (
    <Column
      flex
      align="center"
      justify="center"
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {availableHeight >= ARTWORK_HEIGHT && <IllustratedCards />}
    </Column>
  );
}
