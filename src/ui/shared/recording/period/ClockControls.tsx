import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useDebouncedValue, useIsNarrow, type ButtonProps } from '../../components';
import type { Recorder } from '../useRecorder';

/** Below this width, three buttons have no room for their icons. */
const MIN_WIDTH_WITH_ICONS = 380;

/** "Start 2nd half" takes the position of "End half", so the buttons ignore the second tap of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** The clock and period actions that the match's status allows. */
export function ClockControls({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('recording');
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_ICONS);
  const { match, issue, setPeriodSheet } = recorder;
  const { startedAt, period, addedMinutes } = match.clockState;
  const isStatusNew = useDebouncedValue(match.status, DOUBLE_TAP_INTERVAL_MS) !== match.status;

  const finish: ButtonProps = {
    label: t('clock.finish'),
    icon: 'whistle',
    onPress: () => setPeriodSheet('finalWhistle'),
  };
  const buttonsByStatus: Partial<Record<typeof match.status, ButtonProps[]>> = {
    scheduled: [
      {
        label: t('clock.kickOff'),
        icon: 'whistle',
        variant: 'primary',
        compact: false,
        onPress: () => void issue({ kind: 'kickOff', lineups: match.lineups }),
      },
    ],
    live: [
      startedAt === null
        ? {
            label: t('clock.resume'),
            icon: 'play',
            variant: 'primary',
            onPress: () => void issue({ kind: 'resumeClock' }),
          }
        : { label: t('clock.pause'), icon: 'pause', onPress: () => void issue({ kind: 'pauseClock' }) },
      {
        label: addedMinutes > 0 ? t('clock.addedTime', { count: addedMinutes }) : t('clock.addTime'),
        icon: 'timer-plus-outline',
        onPress: () => setPeriodSheet('addedTime'),
      },
      period === 1
        ? { label: t('clock.endHalf'), icon: 'whistle', onPress: () => void issue({ kind: 'endFirstHalf' }) }
        : finish,
    ],
    halftime: [
      finish,
      {
        label: t('clock.startSecondHalf'),
        icon: 'play',
        variant: 'primary',
        onPress: () => void issue({ kind: 'startSecondHalf' }),
      },
    ],
  };

  const buttons = buttonsByStatus[match.status] ?? [];
  const showsIcons = buttons.length === 1 || !isNarrow;
  return (
    <Row gap="sm" align="stretch">
      {buttons.map(({ icon, ...button }) => (
        <Button
          key={button.label}
          flex
          compact
          variant="secondary"
          icon={showsIcons ? icon : undefined}
          style={{ paddingHorizontal: 4 }}
          {...button}
          disabled={isStatusNew}
        />
      ))}
    </Row>
  );
}
