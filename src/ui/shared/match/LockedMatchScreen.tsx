import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, StackHeader } from '../components';
import { useGoBack } from '../navigation';

interface LockedMatchScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces an editor of a match for a user who lacks the permission. */
export function LockedMatchScreen({ screenTitle, title, message }: LockedMatchScreenProps): ReactElement {
  const { t } = useTranslation('match');
  const goBack = useGoBack();
  return (
    <Screen scroll header={<StackHeader title={screenTitle} />}>
      <EmptyState
        illustration="lock-outline"
        title={title}
        message={message}
        action={{ label: t('missing.goBack'), variant: 'secondary', onPress: goBack }}
      />
    </Screen>
  );
}
