import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { formatDate, formatDateKey, formatMonthYear, formatWeekday } from '../i18n';
import { MIN_TOUCH_SIZE } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { getStartOfMonth, listMonthWeeks } from './monthGrid';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useChangeAnnouncement } from './useAnnouncement';
import { useCurrentTime } from './useCurrentTime';

export interface MonthCalendarProps {
  value: Date;
  /** Receives local midnight of the selected day. */
  onChange: (day: Date) => void;
}

interface CalendarDayProps extends MonthCalendarProps {
  day: Date;
  now: number;
}

function CalendarDay({ day, now, value, onChange }: CalendarDayProps): ReactElement {
  const { colors, radius } = useTheme();
  const isToday = formatDateKey(day) === formatDateKey(now);
  const isSelected = formatDateKey(day) === formatDateKey(value);
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <Pressable
      role="radio"
      label={formatDate(day)}
      aria-checked={isSelected}
      onPress={() => onChange(day)}
      style={{ borderRadius: radius.pill, backgroundColor: isSelected ? colors.primary : undefined }}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        align="center"
      >
        {day.getDate()}
      </Text>
    </Pressable>
  );
}

export default function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [month, setMonth] = useState(() => getStartOfMonth(props.value));
  const weeks = listMonthWeeks(month);
  const monthName = formatMonthYear(month);
  useChangeAnnouncement(monthName);
  const shiftMonth = (monthOffset: number): void => setMonth(getStartOfMonth(month, monthOffset));
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton icon="chevron-left" label={t('date.previousMonth')} onPress={() => shiftMonth(-1)} />
        <Text variant="section">{monthName}</Text>
        <IconButton icon="chevron-right" label={t('date.nextMonth')} onPress={() => shiftMonth(1)} />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map(day => (
          <Text key={day.getDay()} variant="caption" color="textSecondary" align="center" style={{ flex: 1 }}>
            {formatWeekday(day)}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={monthName}>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} style={{ minHeight: MIN_TOUCH_SIZE }}>
            {week.map(day => (
              <Column key={day.getDay()} flex align="center">
                {day.getMonth() === month.getMonth() && <CalendarDay {...props} day={day} now={now} />}
              </Column>
            ))}
          </Row>
        ))}
      </View>
    </Column>
  );
}
