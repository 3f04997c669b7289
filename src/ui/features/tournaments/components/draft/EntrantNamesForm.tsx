import { ENTRANT_NAME_LENGTH, parseEntrantNames, TEAM_COUNT_RANGE } from '@rondo/football-rules/tournament';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddEntrantsMutation } from '../../../../../data/api/endpoints.generated';
import { Button, TextField } from '../../../../shared/components';
import { getErrorMessage, i18n } from '../../../../shared/i18n';
import { SPACING } from '../../../../shared/theme';

interface EntrantNamesFormProps {
  tournamentId: string;
  initialText: string;
  onChangeText: (text: string) => void;
  onAdded: () => void;
}

function validateNames(names: string[]): string | undefined {
  const { max } = ENTRANT_NAME_LENGTH;
  const longName = names.find(name => name.length > max);
  if (longName !== undefined) {
    return i18n.t('tournaments:entrants.nameTooLong', { name: `${longName.slice(0, max)}…`, max });
  }
  if (names.length > TEAM_COUNT_RANGE.max) {
    return getErrorMessage({ code: 'TOO_MANY_TEAMS' });
  }
  return names.length === 0 ? i18n.t('tournaments:entrants.namesRequired') : undefined;
}

export function EntrantNamesForm({
  tournamentId,
  initialText,
  onChangeText,
  onAdded,
}: EntrantNamesFormProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [addEntrants, { isLoading }] = useAddEntrantsMutation();
  const names = parseEntrantNames(text);

  const changeText = (newText: string): void => {
    setText(newText);
    setError(undefined);
    onChangeText(newText);
  };

  const addNames = async (): Promise<void> => {
    const validationError = validateNames(names);
    if (validationError) {
      return setError(validationError);
    }
    const result = await addEntrants({ id: tournamentId, body: { entrants: names.map(name => ({ name })) } });
    return result.error ? setError(getErrorMessage(result.error)) : onAdded();
  };

  return (
    <>
      <TextField
        label={t('entrants.names')}
        hint={t('entrants.namesHint')}
        error={error}
        value={text}
        onChangeText={changeText}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        style={{ height: 170, paddingVertical: SPACING.md, textAlignVertical: 'top' }}
      />
      <Button
        label={t('entrants.addCount', { count: names.length })}
        loading={isLoading}
        onPress={() => void addNames()}
      />
    </>
  );
}
