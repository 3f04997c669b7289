import { ADDED_MINUTES_RANGE } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stepper } from '../../components';
import type { PeriodFormProps } from './formProps';

export function AddedTimeForm({ match, issue, onSaved }: PeriodFormProps): ReactElement {
  const { t } = useTranslation(['recording', 'common']);
  const [addedMinutes, setAddedMinutes] = useState(match.clockState.addedMinutes || 1);
  const save = async (): Promise<void> => {
    if (await issue({ kind: 'setAddedTime', addedMinutes })) {
      onSaved();
    }
  };
  return (
    <>
      <Stepper
        label={t('clock.addedMinutes')}
        {...ADDED_MINUTES_RANGE}
        value={addedMinutes}
        onChange={setAddedMinutes}
      />
      <Button label={t('common:save')} onPress={() => void save()} />
    </>
  );
}
