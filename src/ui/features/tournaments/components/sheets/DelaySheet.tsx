import { DELAY_MINUTES_RANGE } from '@rondo/football-rules/tournament';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDelayFixturesMutation } from '../../../../../data/api/endpoints.generated';
import { Sheet, Stepper, useToast } from '../../../../shared/components';
import type { TournamentSheetProps } from '../../model/overlays';
import { SubmitButton } from '../../../../shared/tournament';

const STEP_MINUTES = 5;
const DEFAULT_MINUTES = 10;

function DelayForm({ tournament, onClose }: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const showToast = useToast();
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const [delayFixtures] = useDelayFixturesMutation();

  const finishDelay = (): void => {
    onClose();
    showToast(t('delay.done', { minutes }), 'success');
  };

  return (
    <>
      <Stepper
        label={t('delay.minutes')}
        description={t('delay.description')}
        min={STEP_MINUTES}
        max={DELAY_MINUTES_RANGE.max}
        step={STEP_MINUTES}
        value={minutes}
        onChange={setMinutes}
      />
      <SubmitButton
        label={t('delay.confirm', { minutes })}
        sendRequest={() => delayFixtures({ id: tournament.id, body: { minutes } })}
        onSuccess={finishDelay}
      />
    </>
  );
}

export function DelaySheet(props: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <Sheet visible={props.overlay?.kind === 'delay'} title={t('menu.delay')} onClose={props.onClose}>
      <DelayForm {...props} />
    </Sheet>
  );
}
