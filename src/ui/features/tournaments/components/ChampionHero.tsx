import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Entrant } from '../../../../data/api/endpoints.generated';
import { Column, Icon, Row, TeamBadge, Text } from '../../../shared/components';
import { getKit } from '../../../shared/theme';

const ARTWORK_SIZE = { width: 288, height: 220 };
const CENTER = { x: ARTWORK_SIZE.width / 2, y: ARTWORK_SIZE.height / 2 };
const RAY_COUNT = 12;
const CONFETTI_COUNT = 34;
// Successive multiples of the golden angle scatter points evenly without a random source.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function Celebration({ champion }: { champion: Entrant }): ReactElement {
  const { medal } = useTheme();
  const confettiColors = [medal.gold, ...getKit(champion)];
  return (
    <Svg {...ARTWORK_SIZE} style={StyleSheet.absoluteFill}>
      <Circle cx={CENTER.x} cy={CENTER.y} r={84} fill={medal.gold} opacity={0.14} />
      {Array.from({ length: RAY_COUNT }, (_, index) => (
        <Path
          key={index}
          d={`M${CENTER.x} ${CENTER.y}l-13 -104q13 -3 26 0z`}
          transform={`rotate(${(index * 360) / RAY_COUNT} ${CENTER.x} ${CENTER.y})`}
          fill={medal.gold}
          opacity={0.2}
        />
      ))}
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => {
        const distance = 0.68 + (0.3 * index) / CONFETTI_COUNT;
        const x = CENTER.x + Math.cos(index * GOLDEN_ANGLE) * distance * (CENTER.x - 8);
        const y = CENTER.y + Math.sin(index * GOLDEN_ANGLE) * distance * (CENTER.y - 8);
        const fill = confettiColors[index % confettiColors.length];
        return (
          <Rect
            key={index}
            x={x}
            y={y}
            width={9}
            height={4}
            rx={1.5}
            fill={fill}
            transform={`rotate(${index * 47} ${x} ${y})`}
          />
        );
      })}
    </Svg>
  );
}

export function ChampionHero({ champion }: { champion: Entrant }): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <Column align="center" gap="xs">
      <Animated.View aria-hidden entering={ZoomIn.duration(450)}>
        <Column align="center" justify="center" style={ARTWORK_SIZE}>
          <Celebration champion={champion} />
          <TeamBadge team={champion} size={124} />
        </Column>
      </Animated.View>
      <Row gap="xs">
        <Icon name="trophy" color="golazo" />
        <Text variant="number" color="golazo" style={{ textTransform: 'uppercase', letterSpacing: 2 }}>
          {t('champion.title')}
        </Text>
      </Row>
      <Text role="heading" variant="title" align="center">
        {champion.name}
      </Text>
    </Column>
  );
}
