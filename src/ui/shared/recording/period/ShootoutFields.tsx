import type { Score } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Card, Column, InlineError, Text, Toggle } from '../../components';
import type { MatchSides } from '../../match';
import { ScoreSteppers } from './ScoreSteppers';

export const EMPTY_SHOOTOUT: Score = { home: 0, away: 0 };

interface ShootoutFieldsProps {
  match: MatchSides & Pick<Match, 'requiresWinner'>;
  /** Null for a draw without a shoot-out. */
  value: Score | null;
  error?: string;
  onChange: (shootout: Score | null) => void;
}

/** The shoot-out totals of a level match. They are optional unless the match requires a winner. */
export function ShootoutFields({ match, value, error, onChange }: ShootoutFieldsProps): ReactElement {
  const { t } = useTranslation('recording');
  return (
    <Card gap="md" padding="md">
      {match.requiresWinner ? (
        <Column gap="xxs">
          <Text variant="bodyStrong">{t('shootout.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('shootout.required')}
          </Text>
        </Column>
      ) : (
        <Toggle
          label={t('shootout.title')}
          value={value !== null}
          onChange={isOn => onChange(isOn ? EMPTY_SHOOTOUT : null)}
        />
      )}
      {value && (
        <ScoreSteppers
          sides={match}
          value={value}
          onChange={onChange}
          getLabel={team => t('shootout.label', { team })}
        />
      )}
      {error ? <InlineError message={error} /> : null}
    </Card>
  );
}
