import { CommonActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../data/store/hooks';
import { linkOpened, linkReceived, selectPendingLink } from '../../../data/store/pendingLinkSlice';
import { useAppNavigation } from '../../shared/navigation';
import { parseDeepLink } from './deepLinks';
import { isTabName } from './tabs';

/** Resolves to the URL that launched the app on the first call, and to null afterwards. */
export type ConsumeLaunchUrl = () => Promise<string | null>;

export function useConsumeLaunchUrl(): ConsumeLaunchUrl {
  const isConsumedRef = useRef(false);
  return useCallback(async () => {
    if (isConsumedRef.current) {
      return null;
    }
    isConsumedRef.current = true;
    return Linking.getInitialURL();
  }, []);
}

/** Stores each valid link that the system delivers, whether or not the user is signed in. */
export function useIncomingLinks(consumeLaunchUrl: ConsumeLaunchUrl): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const receiveLink = (url: string | null): void => {
      if (url !== null && parseDeepLink(url)) {
        dispatch(linkReceived(url));
      }
    };
    void consumeLaunchUrl().then(receiveLink);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveLink(url));
    return () => subscription.remove();
  }, [consumeLaunchUrl, dispatch]);
}

/** Opens the stored link. Call it from the tabs, which are mounted for as long as a user is signed in. */
export function useOpenPendingLink(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const url = useAppSelector(selectPendingLink);
  useEffect(() => {
    if (url === null) {
      return;
    }
    dispatch(linkOpened());
    const target = parseDeepLink(url);
    if (target && isTabName(target.name)) {
      navigation.popTo('Tabs', { screen: target.name });
    } else if (target) {
      navigation.dispatch(CommonActions.navigate(target.name, target.params));
    }
  }, [url, dispatch, navigation]);
}
