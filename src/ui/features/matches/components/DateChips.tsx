import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Pressable, Row, Text } from '../../../shared/components';
import { formatDate, formatDateKey, formatWeekday, getStartOfDay } from '../../../shared/i18n';
import { MIN_TOUCH_SIZE } from '../../../shared/theme';

interface DateChipsProps {
  /** The day in the middle of the row. */
  centerDay: Date;
  today: Date;
  selectedDay: Date | null;
  onSelect: (day: Date) => void;
}

const MAX_DAY_OFFSET = 7;
const CHIP_GAP = 6;
// Two earlier days are visible before the middle one.
const FIRST_VISIBLE_INDEX = MAX_DAY_OFFSET - 2;

/** The distance between chips at which a whole number of them fills `rowWidth`. */
function getChipInterval(rowWidth: number): number {
  const minInterval = MIN_TOUCH_SIZE + CHIP_GAP;
  const filledWidth = Math.max(rowWidth + CHIP_GAP, minInterval);
  return filledWidth / Math.floor(filledWidth / minInterval);
}

const DayChip = styled(Pressable)<{ $selected: boolean }>`
  align-items: center;
  padding: 6px 0;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.colors.primary : theme.colors.border)};
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.primary : theme.colors.surface)};
`;

export function DateChips({ centerDay, today, selectedDay, onSelect }: DateChipsProps): ReactElement {
  const { t } = useTranslation(['matches', 'common']);
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipInterval, setChipInterval] = useState(getChipInterval(0));
  const days = Array.from({ length: 2 * MAX_DAY_OFFSET + 1 }, (_, index) =>
    getStartOfDay(centerDay, index - MAX_DAY_OFFSET),
  );
  return (
    <ScrollView
      key={formatDateKey(centerDay)}
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={chipInterval}
      onLayout={event => setChipInterval(getChipInterval(event.nativeEvent.layout.width))}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: FIRST_VISIBLE_INDEX * chipInterval, animated: false })
      }
      style={{ flex: 1 }}
    >
      <Row role="radiogroup" aria-label={t('days')} style={{ gap: CHIP_GAP }}>
        {days.map(day => {
          const isSelected = day.getTime() === selectedDay?.getTime();
          const isToday = day.getTime() === today.getTime();
          const captionColor = isToday ? 'primary' : 'textSecondary';
          return (
            <DayChip
              key={day.getTime()}
              role="radio"
              label={isToday ? t('common:date.today') : formatDate(day)}
              aria-checked={isSelected}
              onPress={() => onSelect(day)}
              $selected={isSelected}
              style={{ width: chipInterval - CHIP_GAP }}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : captionColor}
                maxFontSizeMultiplier={1.15}
              >
                {isToday ? t('common:date.today') : formatWeekday(day)}
              </Text>
              <Text variant="number" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.15}>
                {day.getDate()}
              </Text>
            </DayChip>
          );
        })}
      </Row>
    </ScrollView>
  );
}
