import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../data/api/endpoints.generated';
import { Button, type ButtonProps } from '../components';
import { usePlayAgain } from './usePlayAgain';

type PlayAgainButtonProps = Pick<ButtonProps, 'compact' | 'flex' | 'variant'> & { match: Match };

/** Shown only to the people of a friendly. A fixture has the action in its menu. */
export function PlayAgainButton({ match, ...buttonProps }: PlayAgainButtonProps): ReactElement | null {
  const { t } = useTranslation('weeklyGame');
  const { playAgain, isScheduling } = usePlayAgain(match);
  if (!match.permissions.canSeePrivateDetails || match.fixture !== null) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      icon="calendar-refresh"
      label={t('playAgain.label')}
      loading={isScheduling}
      onPress={() => void playAgain()}
    />
  );
}
