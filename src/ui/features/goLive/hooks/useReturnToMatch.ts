import { useAppNavigation, useRouteParams } from '../../../shared/navigation';

/** Returns a function that goes back to the match's screen below this one, or opens Match detail when there is none. */
export function useReturnToMatch(): () => void {
  const navigation = useAppNavigation();
  const { matchId } = useRouteParams<'GoLive'>();
  return () => {
    const previousParams = navigation.getState().routes.at(-2)?.params;
    if (previousParams && 'matchId' in previousParams && previousParams.matchId === matchId) {
      navigation.goBack();
    } else {
      navigation.replace('MatchDetail', { matchId });
    }
  };
}
