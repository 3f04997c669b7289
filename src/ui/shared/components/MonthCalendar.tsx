import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type DateData } from 'react-native-calendars';
import { useTheme } from 'styled-components/native';
import { formatDate, formatDateKey } from '../i18n';
import { FONTS } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface MonthCalendarProps {
  value: Date;
  /** Receives local midnight of the selected day. */
  onChange: (day: Date) => void;
}

interface CalendarDayProps extends MonthCalendarProps {
  date: DateData;
  isToday: boolean;
}

function CalendarDay({ date, isToday, value, onChange }: CalendarDayProps): ReactElement {
  const { colors, radius } = useTheme();
  const day = new Date(date.year, date.month - 1, date.day);
  const isSelected = date.dateString === formatDateKey(value);
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <Pressable
      role="radio"
      label={formatDate(day)}
      aria-checked={isSelected}
      onPress={() => onChange(day)}
      style={{
        marginVertical: -7,
        borderRadius: radius.pill,
        backgroundColor: isSelected ? colors.primary : undefined,
      }}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        align="center"
      >
        {date.day}
      </Text>
    </Pressable>
  );
}

/** Import it through `LazyCalendar`, which keeps the calendar library out of start-up. */
export default function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <Calendar
      // The library reads its theme only when it mounts.
      key={String(isDark)}
      initialDate={formatDateKey(props.value)}
      firstDay={1}
      hideExtraDays
      dayComponent={({ date, state }: { date?: DateData; state?: string }) =>
        date ? <CalendarDay {...props} date={date} isToday={state === 'today'} /> : null
      }
      renderArrow={(direction: 'left' | 'right') => (
        <Column role="img" aria-label={t(direction === 'left' ? 'date.previousMonth' : 'date.nextMonth')}>
          <Icon name={`chevron-${direction}`} size={24} />
        </Column>
      )}
      theme={{
        calendarBackground: colors.surface,
        monthTextColor: colors.text,
        textSectionTitleColor: colors.textSecondary,
        textMonthFontFamily: FONTS.bold,
        textMonthFontWeight: 'normal',
        textDayHeaderFontFamily: FONTS.regular,
      }}
    />
  );
}
