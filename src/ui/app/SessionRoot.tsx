import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectSessionStatus } from '../../data/auth/sessionStatus';
import { useAppSelector } from '../../data/store/hooks';
import { FeedbackProvider } from '../shared/components';
import { SessionNavigator } from './navigation/SessionNavigator';
import { useIncomingLinks, type ConsumeLaunchUrl } from './navigation/useDeepLinks';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { AccountProviders } from './providers/AccountProviders';
import { SignedInEffects } from './SignedInEffects';

/** Each session status has its own navigation tree, so no screen or sheet outlives its session. */
export function SessionRoot({ consumeLaunchUrl }: { consumeLaunchUrl: ConsumeLaunchUrl }): ReactElement {
  const status = useAppSelector(selectSessionStatus);
  const navigationTheme = useNavigationTheme();
  useIncomingLinks(consumeLaunchUrl);

  const navigation = (
    <NavigationContainer key={status} theme={navigationTheme}>
      <FeedbackProvider>
        <SessionNavigator status={status} />
        {status === 'signedIn' && <SignedInEffects />}
      </FeedbackProvider>
    </NavigationContainer>
  );
  return status === 'signedIn' ? <AccountProviders>{navigation}</AccountProviders> : navigation;
}
