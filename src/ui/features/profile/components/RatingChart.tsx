import { clampNumber } from '@rondo/football-rules/arithmetic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { computeRatingChartLayout, findNearestPointIndex } from '../model/ratingChartLayout';
import { RatingChartDrawing } from './RatingChartDrawing';

const CHART_HEIGHT = 140;
const SCRUB_ACTIVATION_DISTANCE = 6;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RatingChartProps {
  /** At least two, oldest first. */
  ratings: number[];
  selectedIndex: number;
  /** The selected point, for screen readers. */
  valueText: string;
  onSelect: (index: number) => void;
}

/** A touch or a horizontal drag selects a point. A vertical drag scrolls the screen. */
export function RatingChart({ ratings, selectedIndex, valueText, onSelect }: RatingChartProps): ReactElement {
  const { t } = useTranslation('profile');
  const { haptics } = useDeviceServices();
  const [width, setWidth] = useState(0);
  const layout = computeRatingChartLayout(ratings, width, CHART_HEIGHT);

  const scrubGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE],
    onBegin: event => onSelect(findNearestPointIndex(layout.points, event.x)),
    onUpdate: event => {
      const index = findNearestPointIndex(layout.points, event.x);
      if (index !== selectedIndex) {
        haptics.trigger('selection');
        onSelect(index);
      }
    },
  });

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    onSelect(clampNumber(index, 0, ratings.length - 1));
  }

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('insights.ratingGraph')}
        aria-valuemin={0}
        aria-valuemax={ratings.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <RatingChartDrawing layout={layout} width={width} height={CHART_HEIGHT} selectedIndex={selectedIndex} />
        )}
      </View>
    </GestureDetector>
  );
}
