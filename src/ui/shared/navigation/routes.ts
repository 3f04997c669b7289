import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { LegalDocumentId } from '@rondo/legal-documents';
import type { ComponentType } from 'react';

export type TabParamList = {
  Home: undefined;
  Matches: { filter: 'history' | 'upcoming' | 'live' } | undefined;
  Rankings: undefined;
  Circle: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  VerifyCode: { email: string };
  CreateProfile: undefined;

  /** `day` is an ISO 8601 timestamp on the local day of a new match. */
  MatchForm: { matchId?: string; homeTeamId?: string; day?: string } | undefined;
  MatchDetail: { matchId: string };
  Lineup: { matchId: string; side?: 'home' | 'away' };
  LiveConsole: { matchId: string };
  FullTime: { matchId: string };
  EnterResult: { matchId: string };
  GoLive: { matchId: string };

  BalanceSides: { matchId: string };
  OpenGames: undefined;
  Guests: undefined;
  GuestClaim: { token: string };

  PlayerProfile: { userId: string };
  EditProfile: undefined;

  PlayerSearch: { purpose?: 'newChat' } | undefined;
  ConnectionRequests: undefined;
  ChatList: undefined;
  /** `displayName` is the title until the thread has loaded. */
  ChatThread: { userId: string; displayName?: string };
  Notifications: undefined;

  Teams: undefined;
  TeamDetail: { teamId: string };
  TeamForm: { teamId?: string } | undefined;
  TeamRoster: { teamId: string };
  TeamInvite: { token: string };

  Tournaments: undefined;
  TournamentDetail: { tournamentId: string };
  TournamentChampion: { tournamentId: string };
  TournamentForm: { tournamentId?: string } | undefined;

  Settings: undefined;
  BlockedUsers: undefined;
  LegalDocument: { documentId: LegalDocumentId };
};

export type TabName = keyof TabParamList;
export type StackScreenName = Exclude<keyof StackParamList, 'Tabs'>;

export interface ScreenRegistration {
  /** Metro inlines the screen's import into this function, so the module is evaluated on first navigation. */
  getComponent: () => ComponentType;
  options?: NativeStackNavigationOptions;
}

/** The screens that one feature contributes to the navigator, by route name. */
export type FeatureScreens = Partial<Record<TabName | StackScreenName, ScreenRegistration>>;
