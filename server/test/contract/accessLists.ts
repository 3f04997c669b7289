// A route or socket event that is in none of these lists must refuse an unrelated player.

export const SIGNED_OUT_ROUTES = ['getLiveness', 'getReadiness', 'requestSignInCode', 'signIn'];

/** Open to a session that has no profile yet. */
export const SIGN_UP_ROUTES = ['createAccount', 'signOut', 'listCountries', 'searchCities', 'findCityAt'];

/** These read or change only what belongs to the caller, or create something that the caller then owns. */
const OWN_DATA_ROUTES = [
  ...['getAccount', 'updateAccount', 'deleteAccount', 'uploadMedia', 'markBadgeSeen', 'createReport'],
  ...['getYouTubeAccount', 'startYouTubeAuthorization', 'disconnectYouTube'],
  ...['listCircle', 'listRivals', 'requestConnection', 'declineConnection', 'removeConnection'],
  ...['blockPlayer', 'unblockPlayer', 'listChats', 'getThread'],
  ...['listNotifications', 'markNotificationsRead', 'getUnreadCounts'],
  ...['getNotificationPreferences', 'setNotificationPreference'],
  ...['getHomeFeed', 'createMatch', 'getMatchProgress', 'getListingDispute', 'listGames', 'listGuests'],
  ...['listTeams', 'createTeam', 'createTournament', 'listOpenFixtures', 'listOwnFixtures'],
];

/** These show any player what others have created, without the private details. */
const SHARED_DATA_ROUTES = [
  ...['searchPlayers', 'getCirclePlayer', 'getPlayer', 'getPlayerInsights', 'listPlayerMatches', 'getRanking'],
  ...['listMatches', 'getMatch', 'getFullTimeSummary', 'getPreview', 'generatePreview'],
  ...['searchTeams', 'getTeam', 'getTeamStatistics', 'listTeamFixtures'],
  ...['listTournaments', 'getTournament', 'getStandings', 'getBracket', 'listFixtures', 'listTournamentScorers'],
];

/** The secret token in the path is the authorisation. */
const TOKEN_ROUTES = ['getTeamInvite', 'acceptTeamInvite', 'getClaimOffer', 'requestClaim'];

export const ANY_PLAYER_ROUTES = [
  ...SIGNED_OUT_ROUTES,
  ...SIGN_UP_ROUTES,
  ...OWN_DATA_ROUTES,
  ...SHARED_DATA_ROUTES,
  ...TOKEN_ROUTES,
];

export const ANY_PLAYER_SOCKET_EVENTS = [
  ...['match', 'score', 'pin', 'rankings', 'tournament'].flatMap(kind => [`${kind}:join`, `${kind}:leave`]),
  ...['chat:send', 'chat:leave', 'push:join', 'push:ack'],
];
