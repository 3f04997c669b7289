import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { isInProgress } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet, TeamBadge, Text } from '../../../shared/components';
import { ClockControls, type Recorder } from '../../../shared/recording';
import { getSideColors } from '../../../shared/theme';
import { CameraButton } from './CameraButton';

const SHEET_EVENT_TYPES = ['penalty', 'card', 'sub'] as const;

function SideEventRow({ recorder, side }: { recorder: Recorder; side: Side }): ReactElement {
  const { t } = useTranslation('recording');
  const team = recorder.match[side];
  return (
    <Row gap="sm">
      <TeamBadge team={team} />
      <Text variant="label" numberOfLines={1} style={{ flex: 1.5 }}>
        {team.name}
      </Text>
      {SHEET_EVENT_TYPES.map(type => (
        <Button
          key={type}
          flex
          compact
          variant="secondary"
          label={t(`eventType.${type}`)}
          accessibilityLabel={`${t(`eventType.${type}`)}, ${team.name}`}
          onPress={() => recorder.eventEditor.openNew(type, side)}
        />
      ))}
    </Row>
  );
}

/** A one-tap goal button for each side, and a sheet with the other events and the clock. */
export function RecorderControls({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('goLive');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { match, eventEditor } = recorder;
  const sideColors = getSideColors(match.home, match.away);

  function closeSheetBefore<Arguments extends unknown[], Result>(action: (...values: Arguments) => Result) {
    return (...values: Arguments): Result => {
      setIsSheetOpen(false);
      return action(...values);
    };
  }
  const sheetRecorder: Recorder = {
    ...recorder,
    issue: closeSheetBefore(recorder.issue),
    setPeriodSheet: closeSheetBefore(recorder.setPeriodSheet),
    eventEditor: { ...eventEditor, openNew: closeSheetBefore(eventEditor.openNew) },
  };

  return (
    <>
      {match.status === 'live' &&
        SIDES.map(side => (
          <CameraButton
            key={side}
            icon="soccer"
            label={t('camera.goalFor', { name: match[side].name })}
            team={{ color: sideColors[side], shortName: match[side].shortName }}
            onPress={() => eventEditor.openNew('goal', side)}
          />
        ))}
      <CameraButton icon="whistle" label={t('camera.moreEvents')} onPress={() => setIsSheetOpen(true)} />
      <Sheet visible={isSheetOpen} title={t('camera.moreEvents')} onClose={() => setIsSheetOpen(false)}>
        {isInProgress(match.status) &&
          SIDES.map(side => <SideEventRow key={side} recorder={sheetRecorder} side={side} />)}
        <ClockControls recorder={sheetRecorder} />
      </Sheet>
    </>
  );
}
