import type { FeatureScreens } from '../../shared/navigation';
import { ChampionScreen } from './screens/ChampionScreen';
import { TournamentDetailScreen } from './screens/TournamentDetailScreen';
import { TournamentFormScreen } from './screens/TournamentFormScreen';
import { TournamentListScreen } from './screens/TournamentListScreen';

export const tournamentsScreens: FeatureScreens = {
  Tournaments: { getComponent: () => TournamentListScreen },
  TournamentDetail: { getComponent: () => TournamentDetailScreen },
  TournamentForm: { getComponent: () => TournamentFormScreen },
  TournamentChampion: { getComponent: () => ChampionScreen },
};
