import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  LazyCalendar,
  Row,
  SegmentedControl,
  Sheet,
  useCurrentTime,
} from '../../../shared/components';
import { getStartOfDay } from '../../../shared/i18n';
import { LIST_FILTERS, type MatchFilter } from '../model/matchFilter';
import { DateChips } from './DateChips';

interface MatchFilterBarProps {
  filter: MatchFilter;
  onChange: (filter: MatchFilter) => void;
}

export function MatchFilterBar({ filter, onChange }: MatchFilterBarProps): ReactElement {
  const { t } = useTranslation('matches');
  const today = getStartOfDay(useCurrentTime());
  const [calendarDay, setCalendarDay] = useState<Date | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedDay = filter instanceof Date ? filter : null;

  const selectList = (listFilter: MatchFilter): void => {
    setCalendarDay(null);
    onChange(listFilter);
  };
  const selectCalendarDay = (day: Date): void => {
    setCalendarDay(day);
    setIsCalendarOpen(false);
    onChange(day);
  };

  return (
    <Column gap="sm" paddingX="lg" paddingY="xs">
      <SegmentedControl<MatchFilter>
        label={t('filter')}
        options={LIST_FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={selectList}
      />
      <Row gap="sm">
        <DateChips centerDay={calendarDay ?? today} today={today} selectedDay={selectedDay} onSelect={onChange} />
        <IconButton
          variant="outlined"
          icon="calendar-month-outline"
          label={t('chooseDate')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Row>
      <Sheet visible={isCalendarOpen} title={t('chooseDate')} onClose={() => setIsCalendarOpen(false)}>
        <LazyCalendar value={selectedDay ?? today} onChange={selectCalendarDay} />
      </Sheet>
    </Column>
  );
}
