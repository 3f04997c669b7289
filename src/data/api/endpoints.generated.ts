import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Account",
  "AccountDeletion",
  "Availability",
  "Matches",
  "Badges",
  "Chats",
  "Thread",
  "Circle",
  "Guests",
  "Heartbeat",
  "Media",
  "Notifications",
  "UnreadCounts",
  "NotificationPreferences",
  "Players",
  "Previews",
  "PublicLinks",
  "Rankings",
  "Reports",
  "YouTube",
  "YouTubeAuthorization",
  "Streams",
  "Teams",
  "TeamInvites",
  "Tournaments",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Account"],
      }),
      createAccount: build.mutation<
        CreateAccountApiResponse,
        CreateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Account"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["AccountDeletion"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/codes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/session`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      listGames: build.query<ListGamesApiResponse, ListGamesApiArg>({
        query: (queryArg) => ({
          url: `/games`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
          },
        }),
        providesTags: ["Availability"],
      }),
      getAvailability: build.query<
        GetAvailabilityApiResponse,
        GetAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/availability`,
        }),
        providesTags: ["Availability"],
      }),
      changeAvailability: build.mutation<
        ChangeAvailabilityApiResponse,
        ChangeAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/availability`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Availability", "Matches"],
      }),
      replyToMatch: build.mutation<ReplyToMatchApiResponse, ReplyToMatchApiArg>(
        {
          query: (queryArg) => ({
            url: `/matches/${encodeURIComponent(String(queryArg.id))}/reply`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["Availability"],
        },
      ),
      playAgain: build.mutation<PlayAgainApiResponse, PlayAgainApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/next`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Availability", "Matches"],
      }),
      invitePlayers: build.mutation<
        InvitePlayersApiResponse,
        InvitePlayersApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/invitations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Availability", "Matches"],
      }),
      replyForPlayer: build.mutation<
        ReplyForPlayerApiResponse,
        ReplyForPlayerApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Availability"],
      }),
      removeInvitation: build.mutation<
        RemoveInvitationApiResponse,
        RemoveInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Availability"],
      }),
      listSplits: build.query<ListSplitsApiResponse, ListSplitsApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/splits`,
        }),
        providesTags: ["Availability"],
      }),
      saveSplit: build.mutation<SaveSplitApiResponse, SaveSplitApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/split`,
          method: "PUT",
          body: queryArg.body,
          params: {
            deviceId: queryArg.deviceId,
          },
        }),
        invalidatesTags: ["Availability", "Matches"],
      }),
      markBadgeSeen: build.mutation<
        MarkBadgeSeenApiResponse,
        MarkBadgeSeenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/badges/${encodeURIComponent(String(queryArg.kind))}/seen`,
          method: "PUT",
        }),
        invalidatesTags: ["Badges"],
      }),
      listChats: build.query<ListChatsApiResponse, ListChatsApiArg>({
        query: (queryArg) => ({
          url: `/chats`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Chats"],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({
          url: `/chats/with/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Thread"],
      }),
      searchPlayers: build.query<SearchPlayersApiResponse, SearchPlayersApiArg>(
        {
          query: (queryArg) => ({
            url: `/players`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              query: queryArg.query,
              city: queryArg.city,
              cityId: queryArg.cityId,
              country: queryArg.country,
              position: queryArg.position,
              lookingForGame: queryArg.lookingForGame,
            },
          }),
          providesTags: ["Circle"],
        },
      ),
      listCircle: build.query<ListCircleApiResponse, ListCircleApiArg>({
        query: (queryArg) => ({
          url: `/circle`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            group: queryArg.group,
          },
        }),
        providesTags: ["Circle"],
      }),
      listRivals: build.query<ListRivalsApiResponse, ListRivalsApiArg>({
        query: () => ({ url: `/circle/rivals` }),
        providesTags: ["Circle"],
      }),
      getCirclePlayer: build.query<
        GetCirclePlayerApiResponse,
        GetCirclePlayerApiArg
      >({
        query: (queryArg) => ({
          url: `/circle/players/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Circle"],
      }),
      removeConnection: build.mutation<
        RemoveConnectionApiResponse,
        RemoveConnectionApiArg
      >({
        query: (queryArg) => ({
          url: `/circle/players/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Circle"],
      }),
      requestConnection: build.mutation<
        RequestConnectionApiResponse,
        RequestConnectionApiArg
      >({
        query: (queryArg) => ({
          url: `/circle/players/${encodeURIComponent(String(queryArg.id))}/request`,
          method: "POST",
        }),
        invalidatesTags: ["Circle"],
      }),
      acceptConnection: build.mutation<
        AcceptConnectionApiResponse,
        AcceptConnectionApiArg
      >({
        query: (queryArg) => ({
          url: `/circle/players/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["Circle"],
      }),
      declineConnection: build.mutation<
        DeclineConnectionApiResponse,
        DeclineConnectionApiArg
      >({
        query: (queryArg) => ({
          url: `/circle/players/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["Circle"],
      }),
      listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>(
        {
          query: () => ({ url: `/countries` }),
          providesTags: [],
        },
      ),
      searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
        query: (queryArg) => ({
          url: `/cities`,
          params: {
            country: queryArg.country,
            query: queryArg.query,
          },
        }),
        providesTags: [],
      }),
      findCityAt: build.mutation<FindCityAtApiResponse, FindCityAtApiArg>({
        query: (queryArg) => ({
          url: `/cities/lookup`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      listGuests: build.query<ListGuestsApiResponse, ListGuestsApiArg>({
        query: () => ({ url: `/guests` }),
        providesTags: ["Guests"],
      }),
      createClaimLink: build.mutation<
        CreateClaimLinkApiResponse,
        CreateClaimLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/guest-claim-links`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Guests"],
      }),
      getClaimOffer: build.query<GetClaimOfferApiResponse, GetClaimOfferApiArg>(
        {
          query: (queryArg) => ({
            url: `/guest-claim-links/${encodeURIComponent(String(queryArg.token))}`,
          }),
          providesTags: ["Guests"],
        },
      ),
      requestClaim: build.mutation<RequestClaimApiResponse, RequestClaimApiArg>(
        {
          query: (queryArg) => ({
            url: `/guest-claim-links/${encodeURIComponent(String(queryArg.token))}/claim`,
            method: "POST",
          }),
          invalidatesTags: ["Guests"],
        },
      ),
      decideClaim: build.mutation<DecideClaimApiResponse, DecideClaimApiArg>({
        query: (queryArg) => ({
          url: `/guest-claims/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Guests", "Matches", "Availability"],
      }),
      getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
        query: () => ({ url: `/health/live` }),
        providesTags: [],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: [],
      }),
      listMatches: build.query<ListMatchesApiResponse, ListMatchesApiArg>({
        query: (queryArg) => ({
          url: `/matches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            teamId: queryArg.teamId,
            phase: queryArg.phase,
            from: queryArg["from"],
            to: queryArg.to,
            order: queryArg.order,
          },
        }),
        providesTags: ["Matches"],
      }),
      createMatch: build.mutation<CreateMatchApiResponse, CreateMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Matches"],
      }),
      getHomeFeed: build.query<GetHomeFeedApiResponse, GetHomeFeedApiArg>({
        query: () => ({ url: `/matches/home` }),
        providesTags: ["Matches"],
      }),
      getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            deviceId: queryArg.deviceId,
          },
        }),
        providesTags: ["Matches"],
      }),
      editMatch: build.mutation<EditMatchApiResponse, EditMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
          params: {
            deviceId: queryArg.deviceId,
          },
        }),
        invalidatesTags: ["Matches"],
      }),
      cancelMatch: build.mutation<CancelMatchApiResponse, CancelMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Matches"],
      }),
      getFullTimeSummary: build.query<
        GetFullTimeSummaryApiResponse,
        GetFullTimeSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/summary`,
        }),
        providesTags: ["Matches"],
      }),
      saveLineup: build.mutation<SaveLineupApiResponse, SaveLineupApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/lineups/${encodeURIComponent(String(queryArg.side))}`,
          method: "PUT",
          body: queryArg.lineupInput,
          params: {
            deviceId: queryArg.deviceId,
          },
        }),
        invalidatesTags: ["Matches"],
      }),
      submitMatchCommands: build.mutation<
        SubmitMatchCommandsApiResponse,
        SubmitMatchCommandsApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/commands`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Matches"],
      }),
      sendMatchHeartbeat: build.mutation<
        SendMatchHeartbeatApiResponse,
        SendMatchHeartbeatApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/heartbeat`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Heartbeat"],
      }),
      handOverMatch: build.mutation<
        HandOverMatchApiResponse,
        HandOverMatchApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/hand-over`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Matches"],
      }),
      takeOverMatch: build.mutation<
        TakeOverMatchApiResponse,
        TakeOverMatchApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/take-over`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Matches"],
      }),
      reclaimMatch: build.mutation<ReclaimMatchApiResponse, ReclaimMatchApiArg>(
        {
          query: (queryArg) => ({
            url: `/matches/${encodeURIComponent(String(queryArg.id))}/reclaim`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Matches"],
        },
      ),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: () => ({ url: `/media`, method: "POST" }),
        invalidatesTags: ["Media"],
      }),
      setProfilePhoto: build.mutation<
        SetProfilePhotoApiResponse,
        SetProfilePhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/me/photo`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Account"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["UnreadCounts"],
      }),
      getUnreadCounts: build.query<
        GetUnreadCountsApiResponse,
        GetUnreadCountsApiArg
      >({
        query: () => ({ url: `/me/unread-counts` }),
        providesTags: ["UnreadCounts"],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/me/notification-preferences` }),
        providesTags: ["NotificationPreferences"],
      }),
      setNotificationPreference: build.mutation<
        SetNotificationPreferenceApiResponse,
        SetNotificationPreferenceApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-preferences`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["NotificationPreferences"],
      }),
      getPlayer: build.query<GetPlayerApiResponse, GetPlayerApiArg>({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Players"],
      }),
      listPlayerMatches: build.query<
        ListPlayerMatchesApiResponse,
        ListPlayerMatchesApiArg
      >({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}/matches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Players"],
      }),
      getPlayerInsights: build.query<
        GetPlayerInsightsApiResponse,
        GetPlayerInsightsApiArg
      >({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}/insights`,
        }),
        providesTags: ["Players"],
      }),
      getMatchProgress: build.query<
        GetMatchProgressApiResponse,
        GetMatchProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/progress`,
        }),
        providesTags: ["Players"],
      }),
      getPreview: build.query<GetPreviewApiResponse, GetPreviewApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/preview`,
        }),
        providesTags: ["Previews"],
      }),
      generatePreview: build.mutation<
        GeneratePreviewApiResponse,
        GeneratePreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/preview`,
          method: "POST",
        }),
        invalidatesTags: ["Previews"],
      }),
      ensurePublicLink: build.mutation<
        EnsurePublicLinkApiResponse,
        EnsurePublicLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/public-links/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["PublicLinks"],
      }),
      revokePublicLink: build.mutation<
        RevokePublicLinkApiResponse,
        RevokePublicLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/public-links/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["PublicLinks"],
      }),
      getRanking: build.query<GetRankingApiResponse, GetRankingApiArg>({
        query: (queryArg) => ({
          url: `/rankings/${encodeURIComponent(String(queryArg.scope))}`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            start: queryArg.start,
          },
        }),
        providesTags: ["Rankings"],
      }),
      blockPlayer: build.mutation<BlockPlayerApiResponse, BlockPlayerApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["Circle", "Chats", "Thread"],
      }),
      unblockPlayer: build.mutation<
        UnblockPlayerApiResponse,
        UnblockPlayerApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Circle", "Chats", "Thread"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Reports"],
        },
      ),
      getListingDispute: build.query<
        GetListingDisputeApiResponse,
        GetListingDisputeApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/dispute`,
        }),
        providesTags: ["Matches"],
      }),
      disputeListing: build.mutation<
        DisputeListingApiResponse,
        DisputeListingApiArg
      >({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/dispute`,
          method: "POST",
        }),
        invalidatesTags: ["Matches", "Account"],
      }),
      getYouTubeAccount: build.query<
        GetYouTubeAccountApiResponse,
        GetYouTubeAccountApiArg
      >({
        query: () => ({ url: `/me/youtube` }),
        providesTags: ["YouTube"],
      }),
      connectYouTube: build.mutation<
        ConnectYouTubeApiResponse,
        ConnectYouTubeApiArg
      >({
        query: (queryArg) => ({
          url: `/me/youtube`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["YouTube"],
      }),
      disconnectYouTube: build.mutation<
        DisconnectYouTubeApiResponse,
        DisconnectYouTubeApiArg
      >({
        query: () => ({ url: `/me/youtube`, method: "DELETE" }),
        invalidatesTags: ["YouTube"],
      }),
      startYouTubeAuthorization: build.mutation<
        StartYouTubeAuthorizationApiResponse,
        StartYouTubeAuthorizationApiArg
      >({
        query: () => ({ url: `/me/youtube/authorization`, method: "POST" }),
        invalidatesTags: ["YouTubeAuthorization"],
      }),
      startStream: build.mutation<StartStreamApiResponse, StartStreamApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.id))}/stream`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Streams"],
      }),
      resumeStream: build.mutation<ResumeStreamApiResponse, ResumeStreamApiArg>(
        {
          query: (queryArg) => ({
            url: `/streams/${encodeURIComponent(String(queryArg.id))}/resume`,
            method: "POST",
          }),
          invalidatesTags: ["Streams"],
        },
      ),
      sendStreamHeartbeat: build.mutation<
        SendStreamHeartbeatApiResponse,
        SendStreamHeartbeatApiArg
      >({
        query: (queryArg) => ({
          url: `/streams/${encodeURIComponent(String(queryArg.id))}/heartbeat`,
          method: "POST",
        }),
        invalidatesTags: ["Streams"],
      }),
      stopStream: build.mutation<StopStreamApiResponse, StopStreamApiArg>({
        query: (queryArg) => ({
          url: `/streams/${encodeURIComponent(String(queryArg.id))}/stop`,
          method: "POST",
        }),
        invalidatesTags: ["Streams"],
      }),
      listTeams: build.query<ListTeamsApiResponse, ListTeamsApiArg>({
        query: (queryArg) => ({
          url: `/teams`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Teams"],
      }),
      createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
        query: (queryArg) => ({
          url: `/teams`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Teams"],
      }),
      searchTeams: build.query<SearchTeamsApiResponse, SearchTeamsApiArg>({
        query: (queryArg) => ({
          url: `/teams/search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["Teams"],
      }),
      getTeam: build.query<GetTeamApiResponse, GetTeamApiArg>({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Teams"],
      }),
      updateTeam: build.mutation<UpdateTeamApiResponse, UpdateTeamApiArg>({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Teams"],
      }),
      setTeamBadge: build.mutation<SetTeamBadgeApiResponse, SetTeamBadgeApiArg>(
        {
          query: (queryArg) => ({
            url: `/teams/${encodeURIComponent(String(queryArg.id))}/badge`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["Teams"],
        },
      ),
      getTeamStatistics: build.query<
        GetTeamStatisticsApiResponse,
        GetTeamStatisticsApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/statistics`,
        }),
        providesTags: ["Teams", "Matches"],
      }),
      detachTeamFromMatch: build.mutation<
        DetachTeamFromMatchApiResponse,
        DetachTeamFromMatchApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/matches/${encodeURIComponent(String(queryArg.matchId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Matches", "Previews"],
      }),
      addTeamMember: build.mutation<
        AddTeamMemberApiResponse,
        AddTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/members`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Teams"],
      }),
      updateTeamMember: build.mutation<
        UpdateTeamMemberApiResponse,
        UpdateTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Teams"],
      }),
      removeTeamMember: build.mutation<
        RemoveTeamMemberApiResponse,
        RemoveTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Teams"],
      }),
      createTeamInvite: build.mutation<
        CreateTeamInviteApiResponse,
        CreateTeamInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/invites`,
          method: "POST",
        }),
        invalidatesTags: ["TeamInvites"],
      }),
      revokeTeamInvites: build.mutation<
        RevokeTeamInvitesApiResponse,
        RevokeTeamInvitesApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/invites`,
          method: "DELETE",
        }),
        invalidatesTags: ["TeamInvites"],
      }),
      getTeamInvite: build.query<GetTeamInviteApiResponse, GetTeamInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/team-invites/${encodeURIComponent(String(queryArg.token))}`,
          }),
          providesTags: ["TeamInvites"],
        },
      ),
      acceptTeamInvite: build.mutation<
        AcceptTeamInviteApiResponse,
        AcceptTeamInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/team-invites/${encodeURIComponent(String(queryArg.token))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["Teams"],
      }),
      listTournaments: build.query<
        ListTournamentsApiResponse,
        ListTournamentsApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
          },
        }),
        providesTags: ["Tournaments"],
      }),
      createTournament: build.mutation<
        CreateTournamentApiResponse,
        CreateTournamentApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments"],
      }),
      getTournament: build.query<GetTournamentApiResponse, GetTournamentApiArg>(
        {
          query: (queryArg) => ({
            url: `/tournaments/${encodeURIComponent(String(queryArg.id))}`,
          }),
          providesTags: ["Tournaments"],
        },
      ),
      updateTournament: build.mutation<
        UpdateTournamentApiResponse,
        UpdateTournamentApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments"],
      }),
      renameTournament: build.mutation<
        RenameTournamentApiResponse,
        RenameTournamentApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      deleteTournament: build.mutation<
        DeleteTournamentApiResponse,
        DeleteTournamentApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      getStandings: build.query<GetStandingsApiResponse, GetStandingsApiArg>({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/standings`,
        }),
        providesTags: ["Tournaments"],
      }),
      listTournamentScorers: build.query<
        ListTournamentScorersApiResponse,
        ListTournamentScorersApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/scorers`,
        }),
        providesTags: ["Tournaments"],
      }),
      addEntrants: build.mutation<AddEntrantsApiResponse, AddEntrantsApiArg>({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/entrants`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      removeEntrant: build.mutation<
        RemoveEntrantApiResponse,
        RemoveEntrantApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/entrants/${encodeURIComponent(String(queryArg.entrantId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      setEntrantWithdrawal: build.mutation<
        SetEntrantWithdrawalApiResponse,
        SetEntrantWithdrawalApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/entrants/${encodeURIComponent(String(queryArg.entrantId))}/withdrawal`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      detachEntrant: build.mutation<
        DetachEntrantApiResponse,
        DetachEntrantApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/entrants/${encodeURIComponent(String(queryArg.entrantId))}/detach`,
          method: "POST",
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      seedEntrants: build.mutation<SeedEntrantsApiResponse, SeedEntrantsApiArg>(
        {
          query: (queryArg) => ({
            url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/seeding`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["Tournaments", "Matches"],
        },
      ),
      orderTie: build.mutation<OrderTieApiResponse, OrderTieApiArg>({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/tie-order`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      generateFixtures: build.mutation<
        GenerateFixturesApiResponse,
        GenerateFixturesApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/fixtures`,
          method: "POST",
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      deleteFixtures: build.mutation<
        DeleteFixturesApiResponse,
        DeleteFixturesApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/fixtures`,
          method: "DELETE",
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      listFixtures: build.query<ListFixturesApiResponse, ListFixturesApiArg>({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/fixtures`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
            entrantId: queryArg.entrantId,
          },
        }),
        providesTags: ["Tournaments"],
      }),
      delayFixtures: build.mutation<
        DelayFixturesApiResponse,
        DelayFixturesApiArg
      >({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/delay`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      getBracket: build.query<GetBracketApiResponse, GetBracketApiArg>({
        query: (queryArg) => ({
          url: `/tournaments/${encodeURIComponent(String(queryArg.id))}/bracket`,
        }),
        providesTags: ["Tournaments"],
      }),
      listOpenFixtures: build.query<
        ListOpenFixturesApiResponse,
        ListOpenFixturesApiArg
      >({
        query: () => ({ url: `/fixtures/open` }),
        providesTags: ["Tournaments"],
      }),
      listTeamFixtures: build.query<
        ListTeamFixturesApiResponse,
        ListTeamFixturesApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/fixtures`,
        }),
        providesTags: ["Tournaments"],
      }),
      listOwnFixtures: build.query<
        ListOwnFixturesApiResponse,
        ListOwnFixturesApiArg
      >({
        query: () => ({ url: `/me/fixtures` }),
        providesTags: ["Tournaments"],
      }),
      openFixture: build.mutation<OpenFixtureApiResponse, OpenFixtureApiArg>({
        query: (queryArg) => ({
          url: `/fixtures/${encodeURIComponent(String(queryArg.id))}/match`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      storeOfflineFixtureMatch: build.mutation<
        StoreOfflineFixtureMatchApiResponse,
        StoreOfflineFixtureMatchApiArg
      >({
        query: (queryArg) => ({
          url: `/fixtures/${encodeURIComponent(String(queryArg.id))}/offline-match`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      enterFixtureResult: build.mutation<
        EnterFixtureResultApiResponse,
        EnterFixtureResultApiArg
      >({
        query: (queryArg) => ({
          url: `/fixtures/${encodeURIComponent(String(queryArg.id))}/result`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      setFixtureRuling: build.mutation<
        SetFixtureRulingApiResponse,
        SetFixtureRulingApiArg
      >({
        query: (queryArg) => ({
          url: `/fixtures/${encodeURIComponent(String(queryArg.id))}/ruling`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      setFixtureRecorder: build.mutation<
        SetFixtureRecorderApiResponse,
        SetFixtureRecorderApiArg
      >({
        query: (queryArg) => ({
          url: `/fixtures/${encodeURIComponent(String(queryArg.id))}/recorder`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Tournaments", "Matches"],
      }),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: () => ({ url: `/socket.io/` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAccountApiResponse = /** status 200 Default Response */ Account;
export type GetAccountApiArg = void;
export type CreateAccountApiResponse =
  /** status 200 Default Response */ Account;
export type CreateAccountApiArg = {
  body: {
    displayName: string;
    location: CityChoiceInput;
    position: PlayerPositionInput;
    birthYear: number;
    acceptsTerms: true;
  };
};
export type UpdateAccountApiResponse =
  /** status 200 Default Response */ Account;
export type UpdateAccountApiArg = {
  body: {
    displayName?: string;
    location?: CityChoiceInput;
    position?: PlayerPositionInput;
    birthYear?: number;
    lookingForGame?: boolean;
  };
};
export type DeleteAccountApiResponse = /** status 204 No content */ null | null;
export type DeleteAccountApiArg = void;
export type RequestSignInCodeApiResponse =
  /** status 204 No content */ null | null;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type SignInApiResponse = /** status 200 Default Response */ SignInResult;
export type SignInApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type SignOutApiResponse = /** status 204 No content */ null | null;
export type SignOutApiArg = void;
export type ListGamesApiResponse = /** status 200 Default Response */ GamePage;
export type ListGamesApiArg = {
  cursor?: string;
  limit?: number;
  /** The viewer's invitations, or the matches with open spots in their city */
  scope: "invited" | "open";
};
export type GetAvailabilityApiResponse =
  /** status 200 Default Response */ Availability;
export type GetAvailabilityApiArg = {
  id: string;
};
export type ChangeAvailabilityApiResponse =
  /** status 200 Default Response */ Availability;
export type ChangeAvailabilityApiArg = {
  id: string;
  body: {
    playerLimit?: number;
    isOpen?: boolean;
  };
};
export type ReplyToMatchApiResponse =
  /** status 200 Default Response */ Availability;
export type ReplyToMatchApiArg = {
  id: string;
  body: {
    reply: "in" | "out";
  };
};
export type PlayAgainApiResponse = /** status 200 Default Response */ NextMatch;
export type PlayAgainApiArg = {
  id: string;
  body: {
    scheduledAt: string;
  };
};
export type InvitePlayersApiResponse =
  /** status 200 Default Response */ Availability;
export type InvitePlayersApiArg = {
  id: string;
  body: {
    userIds?: string[];
    guestNames?: string[];
  };
};
export type ReplyForPlayerApiResponse =
  /** status 200 Default Response */ Availability;
export type ReplyForPlayerApiArg = {
  id: string;
  invitationId: string;
  body: {
    reply: "in" | "out";
  };
};
export type RemoveInvitationApiResponse =
  /** status 200 Default Response */ Availability;
export type RemoveInvitationApiArg = {
  id: string;
  invitationId: string;
};
export type ListSplitsApiResponse = /** status 200 Default Response */ {
  /** Closest first */
  splits: Split[];
};
export type ListSplitsApiArg = {
  id: string;
};
export type SaveSplitApiResponse = /** status 200 Default Response */ Match;
export type SaveSplitApiArg = {
  deviceId?: string;
  id: string;
  body: {
    home: string[];
    away: string[];
  };
};
export type MarkBadgeSeenApiResponse = /** status 204 No content */ null | null;
export type MarkBadgeSeenApiArg = {
  kind: BadgeKindInput;
};
export type ListChatsApiResponse = /** status 200 Default Response */ ChatPage;
export type ListChatsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetThreadApiResponse =
  /** status 200 Default Response */ ThreadPage;
export type GetThreadApiArg = {
  cursor?: string;
  limit?: number;
  id: string;
};
export type SearchPlayersApiResponse =
  /** status 200 Default Response */ CirclePlayerPage;
export type SearchPlayersApiArg = {
  cursor?: string;
  limit?: number;
  /** The start of any words of the name */
  query?: string;
  city?: string;
  cityId?: number;
  /** The country of `city`; the viewer’s by default */
  country?: string;
  position?: PlayerPositionInput;
  lookingForGame?: "true";
};
export type ListCircleApiResponse =
  /** status 200 Default Response */ CirclePlayerPage;
export type ListCircleApiArg = {
  cursor?: string;
  limit?: number;
  group:
    | "connections"
    | "requests_received"
    | "requests_sent"
    | "teammates"
    | "nearby"
    | "blocked";
};
export type ListRivalsApiResponse = /** status 200 Default Response */ {
  items: Rival[];
};
export type ListRivalsApiArg = void;
export type GetCirclePlayerApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type GetCirclePlayerApiArg = {
  id: string;
};
export type RemoveConnectionApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type RemoveConnectionApiArg = {
  id: string;
};
export type RequestConnectionApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type RequestConnectionApiArg = {
  id: string;
};
export type AcceptConnectionApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type AcceptConnectionApiArg = {
  id: string;
};
export type DeclineConnectionApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type DeclineConnectionApiArg = {
  id: string;
};
export type ListCountriesApiResponse =
  /** status 200 Default Response */ Country[];
export type ListCountriesApiArg = void;
export type SearchCitiesApiResponse = /** status 200 Default Response */ City[];
export type SearchCitiesApiArg = {
  country: string;
  query: string;
};
export type FindCityAtApiResponse = /** status 200 Default Response */ City;
export type FindCityAtApiArg = {
  body: {
    latitude: number;
    longitude: number;
  };
};
export type ListGuestsApiResponse =
  /** status 200 Default Response */ GuestList;
export type ListGuestsApiArg = void;
export type CreateClaimLinkApiResponse = /** status 200 Default Response */ {
  token: string;
};
export type CreateClaimLinkApiArg = {
  body: {
    guestName: string;
  };
};
export type GetClaimOfferApiResponse =
  /** status 200 Default Response */ ClaimOffer;
export type GetClaimOfferApiArg = {
  token: string;
};
export type RequestClaimApiResponse =
  /** status 200 Default Response */ ClaimOffer;
export type RequestClaimApiArg = {
  token: string;
};
export type DecideClaimApiResponse =
  /** status 200 Default Response */ GuestList;
export type DecideClaimApiArg = {
  id: string;
  body: {
    isApproved: boolean;
  };
};
export type GetLivenessApiResponse = /** status 200 Default Response */ Health;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse = /** status 200 Default Response */ Health;
export type GetReadinessApiArg = void;
export type ListMatchesApiResponse =
  /** status 200 Default Response */ MatchPage;
export type ListMatchesApiArg = {
  cursor?: string;
  limit?: number;
  /** `circle` adds the viewer's connections and teams. `allLive` is everyone's live matches. */
  scope?: "mine" | "circle" | "allLive";
  /** Lists this team's matches instead of a scope */
  teamId?: string;
  phase?: "upcoming" | "live" | "ended";
  /** Inclusive */
  from?: string;
  /** Exclusive */
  to?: string;
  /** By kick-off time */
  order?: "asc" | "desc";
};
export type CreateMatchApiResponse = /** status 200 Default Response */ Match;
export type CreateMatchApiArg = {
  body: {
    format: 3 | 5 | 7 | 11;
    halfMinutes: number;
    scheduledAt: string;
    venue?: string | null;
    home: {
      teamId?: string | null;
      name: string;
      colours?: string[] | null;
    };
    away: {
      teamId?: string | null;
      name: string;
      colours?: string[] | null;
    };
    id: string;
    deviceId: string;
  };
};
export type GetHomeFeedApiResponse =
  /** status 200 Default Response */ HomeFeed;
export type GetHomeFeedApiArg = void;
export type GetMatchApiResponse = /** status 200 Default Response */ Match;
export type GetMatchApiArg = {
  deviceId?: string;
  id: string;
};
export type EditMatchApiResponse = /** status 200 Default Response */ Match;
export type EditMatchApiArg = {
  deviceId?: string;
  id: string;
  body: {
    format: 3 | 5 | 7 | 11;
    halfMinutes: number;
    scheduledAt: string;
    venue?: string | null;
    home: {
      teamId?: string | null;
      name: string;
      colours?: string[] | null;
    };
    away: {
      teamId?: string | null;
      name: string;
      colours?: string[] | null;
    };
  };
};
export type CancelMatchApiResponse = /** status 204 No content */ null | null;
export type CancelMatchApiArg = {
  id: string;
};
export type GetFullTimeSummaryApiResponse =
  /** status 200 Default Response */ FullTimeSummary;
export type GetFullTimeSummaryApiArg = {
  id: string;
};
export type SaveLineupApiResponse = /** status 200 Default Response */ Match;
export type SaveLineupApiArg = {
  deviceId?: string;
  id: string;
  side: "home" | "away";
  lineupInput: LineupInput;
};
export type SubmitMatchCommandsApiResponse =
  /** status 200 Default Response */ CommandBatchResult;
export type SubmitMatchCommandsApiArg = {
  id: string;
  body: {
    deviceId: string;
    recorderEpoch: number;
    /** The matchVersion that the client holds, which allows a shorter response */
    baseVersion?: number;
    commands: MatchCommandInput[];
  };
};
export type SendMatchHeartbeatApiResponse =
  /** status 204 No content */ null | null;
export type SendMatchHeartbeatApiArg = {
  id: string;
  body: {
    deviceId: string;
  };
};
export type HandOverMatchApiResponse = /** status 200 Default Response */ Match;
export type HandOverMatchApiArg = {
  id: string;
  body: {
    deviceId: string;
    /** The new recorder: a listed player */
    userId: string;
  };
};
export type TakeOverMatchApiResponse = /** status 200 Default Response */ Match;
export type TakeOverMatchApiArg = {
  id: string;
  body: {
    deviceId: string;
  };
};
export type ReclaimMatchApiResponse = /** status 200 Default Response */ Match;
export type ReclaimMatchApiArg = {
  id: string;
  body: {
    deviceId: string;
    /** The recorderEpoch values of the unsent commands. Refused if a fixture then had other entrants */
    unsentEpochs?: number[];
  };
};
export type UploadMediaApiResponse =
  /** status 200 Default Response */ UploadedMedia;
export type UploadMediaApiArg = void;
export type SetProfilePhotoApiResponse =
  /** status 200 Default Response */ Account;
export type SetProfilePhotoApiArg = {
  body: {
    photoUrl: string | null;
  };
};
export type ListNotificationsApiResponse =
  /** status 200 Default Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsReadApiResponse =
  /** status 204 No content */ null | null;
export type MarkNotificationsReadApiArg = {
  body: {
    /** The listedAt of the page that the user saw */
    through: string;
  };
};
export type GetUnreadCountsApiResponse =
  /** status 200 Default Response */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type GetNotificationPreferencesApiResponse =
  /** status 200 Default Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type SetNotificationPreferenceApiResponse =
  /** status 200 Default Response */ NotificationPreferences;
export type SetNotificationPreferenceApiArg = {
  body: {
    category:
      | "messages"
      | "connections"
      | "selections"
      | "kickOffs"
      | "results"
      | "badges";
    isMuted: boolean;
  };
};
export type GetPlayerApiResponse =
  /** status 200 Default Response */ PlayerProfile;
export type GetPlayerApiArg = {
  id: string;
};
export type ListPlayerMatchesApiResponse =
  /** status 200 Default Response */ PlayerMatchPage;
export type ListPlayerMatchesApiArg = {
  cursor?: string;
  limit?: number;
  id: string;
};
export type GetPlayerInsightsApiResponse =
  /** status 200 Default Response */ PlayerInsights;
export type GetPlayerInsightsApiArg = {
  id: string;
};
export type GetMatchProgressApiResponse =
  /** status 200 Default Response */ MatchProgress;
export type GetMatchProgressApiArg = {
  id: string;
};
export type GetPreviewApiResponse =
  /** status 200 Default Response */ PreviewLookup;
export type GetPreviewApiArg = {
  id: string;
};
export type GeneratePreviewApiResponse =
  /** status 200 Default Response */ Preview;
export type GeneratePreviewApiArg = {
  id: string;
};
export type EnsurePublicLinkApiResponse =
  /** status 200 Default Response */ PublicLink;
export type EnsurePublicLinkApiArg = {
  kind: "matches" | "tournaments";
  id: string;
};
export type RevokePublicLinkApiResponse =
  /** status 204 No content */ null | null;
export type RevokePublicLinkApiArg = {
  kind: "matches" | "tournaments";
  id: string;
};
export type GetRankingApiResponse =
  /** status 200 Default Response */ RankingPage;
export type GetRankingApiArg = {
  cursor?: string;
  limit?: number;
  /** Where a page without a cursor starts: at rank 1, or a few rows above the signed-in player */
  start?: "top" | "me";
  scope: "global" | "country" | "city" | "friends";
};
export type BlockPlayerApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type BlockPlayerApiArg = {
  id: string;
};
export type UnblockPlayerApiResponse =
  /** status 200 Default Response */ CirclePlayer;
export type UnblockPlayerApiArg = {
  id: string;
};
export type CreateReportApiResponse = /** status 204 No content */ null | null;
export type CreateReportApiArg = {
  body: {
    targetType: "user" | "message" | "team" | "match" | "tournament";
    targetId: string;
    reason:
      | "abuse"
      | "inappropriate"
      | "spam"
      | "impersonation"
      | "false_result"
      | "other";
    details?: string;
  };
};
export type GetListingDisputeApiResponse = /** status 200 Default Response */ {
  canDispute: boolean;
};
export type GetListingDisputeApiArg = {
  id: string;
};
export type DisputeListingApiResponse =
  /** status 204 No content */ null | null;
export type DisputeListingApiArg = {
  id: string;
};
export type GetYouTubeAccountApiResponse =
  /** status 200 Default Response */ YouTubeAccount;
export type GetYouTubeAccountApiArg = void;
export type ConnectYouTubeApiResponse =
  /** status 200 Default Response */ YouTubeAccount;
export type ConnectYouTubeApiArg = {
  body: {
    state: string;
    code: string;
  };
};
export type DisconnectYouTubeApiResponse =
  /** status 204 No content */ null | null;
export type DisconnectYouTubeApiArg = void;
export type StartYouTubeAuthorizationApiResponse =
  /** status 200 Default Response */ {
    authorizationUrl: string;
  };
export type StartYouTubeAuthorizationApiArg = void;
export type StartStreamApiResponse =
  /** status 200 Default Response */ StreamIngest;
export type StartStreamApiArg = {
  id: string;
  body: {
    title: string;
    privacy?: "private" | "unlisted" | "public";
  };
};
export type ResumeStreamApiResponse =
  /** status 200 Default Response */ StreamIngest;
export type ResumeStreamApiArg = {
  id: string;
};
export type SendStreamHeartbeatApiResponse =
  /** status 200 Default Response */ StreamSession;
export type SendStreamHeartbeatApiArg = {
  id: string;
};
export type StopStreamApiResponse =
  /** status 200 Default Response */ StreamSession;
export type StopStreamApiArg = {
  id: string;
};
export type ListTeamsApiResponse =
  /** status 200 Default Response */ OwnTeamPage;
export type ListTeamsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateTeamApiResponse = /** status 200 Default Response */ Team;
export type CreateTeamApiArg = {
  body: {
    name: string;
    shortName: string;
    colours: string[];
    location: CityChoiceInput;
  };
};
export type SearchTeamsApiResponse =
  /** status 200 Default Response */ TeamSearchPage;
export type SearchTeamsApiArg = {
  cursor?: string;
  limit?: number;
  query: string;
};
export type GetTeamApiResponse = /** status 200 Default Response */ Team;
export type GetTeamApiArg = {
  id: string;
};
export type UpdateTeamApiResponse = /** status 200 Default Response */ Team;
export type UpdateTeamApiArg = {
  id: string;
  body: {
    name: string;
    shortName: string;
    colours: string[];
    location: CityChoiceInput;
  };
};
export type SetTeamBadgeApiResponse = /** status 200 Default Response */ Team;
export type SetTeamBadgeApiArg = {
  id: string;
  body: {
    badgeUrl: string | null;
  };
};
export type GetTeamStatisticsApiResponse =
  /** status 200 Default Response */ TeamStatistics;
export type GetTeamStatisticsApiArg = {
  id: string;
};
export type DetachTeamFromMatchApiResponse =
  /** status 204 No content */ null | null;
export type DetachTeamFromMatchApiArg = {
  id: string;
  matchId: string;
};
export type AddTeamMemberApiResponse = /** status 200 Default Response */ Team;
export type AddTeamMemberApiArg = {
  id: string;
  body:
    | {
        position?: PlayerPositionInput;
        shirtNumber?: number | null;
        userId: string;
      }
    | {
        position?: PlayerPositionInput;
        shirtNumber?: number | null;
        guestName: string;
      };
};
export type UpdateTeamMemberApiResponse =
  /** status 200 Default Response */ Team;
export type UpdateTeamMemberApiArg = {
  id: string;
  memberId: string;
  body: {
    position?: PlayerPositionInput;
    shirtNumber?: number | null;
    role?: TeamRoleInput;
    guestName?: string;
  };
};
export type RemoveTeamMemberApiResponse =
  /** status 200 Default Response */ Team;
export type RemoveTeamMemberApiArg = {
  id: string;
  memberId: string;
};
export type CreateTeamInviteApiResponse =
  /** status 200 Default Response */ TeamInviteLink;
export type CreateTeamInviteApiArg = {
  id: string;
};
export type RevokeTeamInvitesApiResponse =
  /** status 204 No content */ null | null;
export type RevokeTeamInvitesApiArg = {
  id: string;
};
export type GetTeamInviteApiResponse =
  /** status 200 Default Response */ TeamInvite;
export type GetTeamInviteApiArg = {
  token: string;
};
export type AcceptTeamInviteApiResponse =
  /** status 200 Default Response */ Team;
export type AcceptTeamInviteApiArg = {
  token: string;
};
export type ListTournamentsApiResponse =
  /** status 200 Default Response */ TournamentPage;
export type ListTournamentsApiArg = {
  cursor?: string;
  limit?: number;
  scope?: "mine" | "all";
};
export type CreateTournamentApiResponse =
  /** status 200 Default Response */ Tournament;
export type CreateTournamentApiArg = {
  body: {
    name: string;
    format: "knockout" | "league" | "mixed";
    /** Planned in a draft; generating fixtures sets it */
    teamCount: number;
    groupsCount?: number;
    legs?: number;
    pointsWin?: number;
    pointsDraw?: number;
    matchFormat: 3 | 5 | 7 | 11;
    halfMinutes: number;
    schedule?: {
      startsAt: string;
      pitchCount: number;
      slotMinutes: number;
    } | null;
  };
};
export type GetTournamentApiResponse =
  /** status 200 Default Response */ Tournament;
export type GetTournamentApiArg = {
  id: string;
};
export type UpdateTournamentApiResponse =
  /** status 200 Default Response */ Tournament;
export type UpdateTournamentApiArg = {
  id: string;
  body: {
    name: string;
    format: "knockout" | "league" | "mixed";
    /** Planned in a draft; generating fixtures sets it */
    teamCount: number;
    groupsCount?: number;
    legs?: number;
    pointsWin?: number;
    pointsDraw?: number;
    matchFormat: 3 | 5 | 7 | 11;
    halfMinutes: number;
    schedule?: {
      startsAt: string;
      pitchCount: number;
      slotMinutes: number;
    } | null;
  };
};
export type RenameTournamentApiResponse =
  /** status 204 No content */ null | null;
export type RenameTournamentApiArg = {
  id: string;
  body: {
    name: string;
  };
};
export type DeleteTournamentApiResponse =
  /** status 204 No content */ null | null;
export type DeleteTournamentApiArg = {
  id: string;
};
export type GetStandingsApiResponse = /** status 200 Default Response */ {
  tables: StandingsTable[];
};
export type GetStandingsApiArg = {
  id: string;
};
export type ListTournamentScorersApiResponse =
  /** status 200 Default Response */ {
    scorers: TournamentScorer[];
  };
export type ListTournamentScorersApiArg = {
  id: string;
};
export type AddEntrantsApiResponse = /** status 204 No content */ null | null;
export type AddEntrantsApiArg = {
  id: string;
  body: {
    entrants: (
      | {
          teamId: string;
        }
      | {
          name: string;
        }
    )[];
  };
};
export type RemoveEntrantApiResponse = /** status 204 No content */ null | null;
export type RemoveEntrantApiArg = {
  id: string;
  entrantId: string;
};
export type SetEntrantWithdrawalApiResponse =
  /** status 204 No content */ null | null;
export type SetEntrantWithdrawalApiArg = {
  id: string;
  entrantId: string;
  body: {
    /** Null reinstates */
    policy: ("remove_results" | "award_remaining" | null) | null;
  };
};
export type DetachEntrantApiResponse = /** status 204 No content */ null | null;
export type DetachEntrantApiArg = {
  id: string;
  entrantId: string;
};
export type SeedEntrantsApiResponse = /** status 204 No content */ null | null;
export type SeedEntrantsApiArg = {
  id: string;
  body: {
    entrantIds: string[];
  };
};
export type OrderTieApiResponse = /** status 204 No content */ null | null;
export type OrderTieApiArg = {
  id: string;
  body: {
    entrantIds: string[];
  };
};
export type GenerateFixturesApiResponse =
  /** status 204 No content */ null | null;
export type GenerateFixturesApiArg = {
  id: string;
};
export type DeleteFixturesApiResponse =
  /** status 204 No content */ null | null;
export type DeleteFixturesApiArg = {
  id: string;
};
export type ListFixturesApiResponse =
  /** status 200 Default Response */ FixturePage;
export type ListFixturesApiArg = {
  cursor?: string;
  limit?: number;
  /** Decided fixtures come latest first */
  filter?: "all" | "remaining" | "decided";
  entrantId?: string;
  id: string;
};
export type DelayFixturesApiResponse = /** status 204 No content */ null | null;
export type DelayFixturesApiArg = {
  id: string;
  body: {
    minutes: number;
  };
};
export type GetBracketApiResponse = /** status 200 Default Response */ {
  fixtures: Fixture[];
};
export type GetBracketApiArg = {
  id: string;
};
export type ListOpenFixturesApiResponse = /** status 200 Default Response */ {
  fixtures: OpenFixture[];
};
export type ListOpenFixturesApiArg = void;
export type ListTeamFixturesApiResponse = /** status 200 Default Response */ {
  fixtures: OpenFixture[];
};
export type ListTeamFixturesApiArg = {
  id: string;
};
export type ListOwnFixturesApiResponse = /** status 200 Default Response */ {
  fixtures: OpenFixture[];
};
export type ListOwnFixturesApiArg = void;
export type OpenFixtureApiResponse = /** status 200 Default Response */ {
  matchId: string;
};
export type OpenFixtureApiArg = {
  id: string;
  body: {
    /** Ignored where the tournament's schedule has booked a pitch */
    scheduledAt?: string;
    venue?: string;
  };
};
export type StoreOfflineFixtureMatchApiResponse =
  /** status 200 Default Response */ Match;
export type StoreOfflineFixtureMatchApiArg = {
  id: string;
  body: {
    /** Ignored where the tournament's schedule has booked a pitch */
    scheduledAt?: string;
    venue?: string;
    /** The match's id */
    id: string;
    deviceId: string;
    homeEntrantId: string;
    awayEntrantId: string;
  };
};
export type EnterFixtureResultApiResponse =
  /** status 204 No content */ null | null;
export type EnterFixtureResultApiArg = {
  id: string;
  body: {
    score: {
      home: number;
      away: number;
    };
    shootout?: {
      home: number;
      away: number;
    } | null;
    /** The entrants that the user saw. The request is refused if the fixture has others */
    sides?: {
      homeEntrantId: string | null;
      awayEntrantId: string | null;
    };
  };
};
export type SetFixtureRulingApiResponse =
  /** status 204 No content */ null | null;
export type SetFixtureRulingApiArg = {
  id: string;
  body: {
    ruling: ("home_walkover" | "away_walkover" | "void" | null) | null;
    /** The entrants that the user saw. The request is refused if the fixture has others */
    sides?: {
      homeEntrantId: string | null;
      awayEntrantId: string | null;
    };
  };
};
export type SetFixtureRecorderApiResponse =
  /** status 204 No content */ null | null;
export type SetFixtureRecorderApiArg = {
  id: string;
  body: {
    /** Null for the organiser */
    userId: string | null;
  };
};
export type OpenSocketApiResponse =
  /** status 200 Default Response */ ServerEvents;
export type OpenSocketApiArg = void;
export type PlayerPosition = "GK" | "DEF" | "MID" | "FWD";
export type Account = {
  id: string;
  email: string;
  displayName: string;
  photoUrl: string | null;
  country: string;
  city: string;
  /** The GeoNames id, for a known city */
  cityId: number | null;
  position: PlayerPosition;
  birthYear: number;
  lookingForGame: boolean;
  rating: number;
  createdAt: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  details?: {
    [key: string]: unknown;
  };
};
export type CityChoiceInput = {
  country: string;
  city: string;
  /** The id of a chosen suggestion; it selects among cities of one name */
  cityId?: number | null;
};
export type PlayerPositionInput = "GK" | "DEF" | "MID" | "FWD";
export type SignInResult = {
  token: string;
  /** Null until the profile is created with POST /me */
  account: Account | null;
};
export type MatchSide = {
  teamId: string | null;
  name: string;
  shortName: string;
  colours: string[] | null;
  badgeUrl: string | null;
};
export type ClockState = {
  period: 1 | 2;
  /** Epoch milliseconds; null while the clock is stopped */
  startedAt: number | null;
  elapsedSec: number;
  addedMinutes: number;
};
export type MatchFixture = {
  id: string;
  tournamentId: string;
  tournamentName: string;
  stage: "round_robin" | "knockout";
  group: string | null;
  pitch: number | null;
  homeEntrantId: string | null;
  awayEntrantId: string | null;
  /** The organiser's ruling, which replaces the match's score */
  ruling?: ("home_walkover" | "away_walkover" | "void" | null) | null;
};
export type StreamSession = {
  id: string;
  broadcasterId: string;
  status: "ready" | "live" | "ended" | "failed";
  watchUrl: string | null;
};
export type MatchSummary = {
  id: string;
  matchVersion: number;
  format: 3 | 5 | 7 | 11;
  halfMinutes: number;
  status: "scheduled" | "live" | "halftime" | "finished" | "abandoned";
  scheduledAt: string;
  /** The actual kick-off, or `scheduledAt` until then. Lists sort and filter by it */
  startsAt: string;
  home: MatchSide;
  away: MatchSide;
  score: {
    home: number;
    away: number;
  };
  shootout: {
    home: number;
    away: number;
  } | null;
  clockState: ClockState;
  /** Before the final whistle: whether the current line-ups would be rated */
  rated: boolean;
  viewerCount: number;
  /** Epoch milliseconds */
  lastHeartbeatAt: number | null;
  fixture: MatchFixture | null;
  /** The match's latest stream */
  stream: StreamSession | null;
  /** The viewer's rating change */
  ratingChange: number | null;
  /** The viewer is the recorder */
  isRecorder?: boolean;
};
export type Game = {
  match: MatchSummary;
  venue: string | null;
  organiserName: string;
  playerLimit: number;
  inCount: number;
  ownStatus: ("in" | "waiting" | "invited" | "out" | null) | null;
};
export type GamePage = {
  items: Game[];
  nextCursor: string | null;
};
export type Invitation = {
  id: string;
  /** Null for a guest */
  userId: string | null;
  name: string;
  photoUrl: string | null;
  position: PlayerPosition;
  rating: number;
  status: "in" | "waiting" | "invited" | "out";
};
export type Availability = {
  playerLimit: number;
  /** Players in the organiser's city who are looking for a game can join */
  isOpen: boolean;
  /** In the order of their replies */
  invitations: Invitation[];
};
export type NextMatch = {
  matchId: string;
  isNew: boolean;
};
export type Split = {
  home: {
    averageRating: number;
    players: Invitation[];
  };
  away: {
    averageRating: number;
    players: Invitation[];
  };
  odds: {
    homeWinPct: number;
    drawPct: number;
    awayWinPct: number;
  };
};
export type Lineup = {
  formation: string;
  participants: {
    participantId: string;
    userId: string | null;
    guestName: string | null;
    shirtNumber: number | null;
    starter: boolean;
    slot: number | null;
    /** The user played as a guest and is not rated. Ignored in requests */
    claimed?: boolean;
  }[];
};
export type MatchEvent =
  | {
      type: "goal";
      side: "home" | "away";
      playerId: string | null;
      assistId: string | null;
      tags: ("header" | "long_range" | "free_kick" | "penalty" | "own_goal")[];
      golazo: boolean;
      id: string;
      logIndex: number;
      /** Epoch milliseconds */
      createdAt: number;
      minute: number | null;
      addedMinute: number;
      undone: boolean;
    }
  | {
      type: "penalty";
      side: "home" | "away";
      playerId: string | null;
      penaltyResult: "scored" | "missed" | "saved";
      id: string;
      logIndex: number;
      /** Epoch milliseconds */
      createdAt: number;
      minute: number | null;
      addedMinute: number;
      undone: boolean;
    }
  | {
      type: "card";
      side: "home" | "away";
      playerId: string | null;
      cardColour: "yellow" | "red";
      id: string;
      logIndex: number;
      /** Epoch milliseconds */
      createdAt: number;
      minute: number | null;
      addedMinute: number;
      undone: boolean;
    }
  | {
      type: "sub";
      side: "home" | "away";
      offId: string | null;
      onId: string | null;
      id: string;
      logIndex: number;
      /** Epoch milliseconds */
      createdAt: number;
      minute: number | null;
      addedMinute: number;
      undone: boolean;
    }
  | {
      type: "period";
      periodAction:
        "kick_off" | "half_time" | "second_half" | "full_time" | "abandoned";
      clockBefore: ClockState;
      id: string;
      logIndex: number;
      /** Epoch milliseconds */
      createdAt: number;
      minute: number | null;
      addedMinute: number;
      undone: boolean;
    };
export type MatchPlayer = {
  userId: string;
  /** Null for a deleted account */
  displayName: string | null;
  photoUrl: string | null;
};
export type MatchPermissions = {
  isRecorder: boolean;
  /** The server accepts commands from the device that made the request */
  isRecordingDevice: boolean;
  /** Edit or cancel the scheduled match */
  canEdit: boolean;
  editableLineupSides: ("home" | "away")[];
  canTakeOver: boolean;
  canReclaim: boolean;
  /** Correct the ended match, after taking it over when this is not its device */
  canCorrect: boolean;
  canStream: boolean;
  canSeePrivateDetails: boolean;
};
export type Match = {
  id: string;
  matchVersion: number;
  format: 3 | 5 | 7 | 11;
  halfMinutes: number;
  status: "scheduled" | "live" | "halftime" | "finished" | "abandoned";
  scheduledAt: string;
  /** The actual kick-off, or `scheduledAt` until then. Lists sort and filter by it */
  startsAt: string;
  home: MatchSide;
  away: MatchSide;
  score: {
    home: number;
    away: number;
  };
  shootout: {
    home: number;
    away: number;
  } | null;
  clockState: ClockState;
  /** Before the final whistle: whether the current line-ups would be rated */
  rated: boolean;
  viewerCount: number;
  /** Epoch milliseconds */
  lastHeartbeatAt: number | null;
  fixture: MatchFixture | null;
  /** The match's latest stream */
  stream: StreamSession | null;
  /** The viewer's rating change */
  ratingChange: number | null;
  detailsVersion: number;
  requiresWinner: boolean;
  venue: string | null;
  /** The match has an invitation list that the viewer can see */
  hasAvailability?: boolean;
  lineups: {
    home: Lineup | null;
    away: Lineup | null;
  };
  events: MatchEvent[];
  players: MatchPlayer[];
  recorder: {
    userId: string;
    displayName: string | null;
    recorderEpoch: number;
    lastClientSeq: number;
  };
  permissions: MatchPermissions;
};
export type BadgeKindInput =
  | "goal_hunter"
  | "clean_sheet_guardian"
  | "streak_master"
  | "elite_rating"
  | "top_100";
export type Relationship =
  | "self"
  | "none"
  | "request_sent"
  | "request_received"
  | "connected"
  | "blocked";
export type CirclePlayer = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  position: PlayerPosition;
  city: string;
  rating: number;
  lookingForGame: boolean;
  relationship: Relationship;
};
export type Message = {
  id: string;
  chatId: string;
  senderId: string;
  /** Orders the messages of a chat */
  sequence: number;
  text: string;
  sentAt: string;
  readAt: string | null;
};
export type Chat = {
  id: string;
  otherUserId: string;
  /** Absent once the account is deleted */
  player?: CirclePlayer;
  lastMessage: Message;
  unreadCount: number;
};
export type ChatPage = {
  items: Chat[];
  nextCursor: string | null;
};
export type ThreadPage = {
  /** Null until the first message */
  chatId: string | null;
  /** Absent once the account is deleted */
  player?: CirclePlayer;
  canSend: boolean;
  /** Newest first */
  items: Message[];
  nextCursor: string | null;
};
export type CirclePlayerPage = {
  items: CirclePlayer[];
  nextCursor: string | null;
};
export type Rival = {
  player: CirclePlayer;
  winCount: number;
  drawCount: number;
  lossCount: number;
};
export type Country = {
  code: string;
  name: string;
};
export type City = {
  /** The GeoNames id */
  id: number;
  name: string;
  country: string;
  /** A state or nation abbreviation, where the country has them */
  region: string | null;
};
export type Guest = {
  name: string;
  matchCount: number;
  goalCount: number;
  lastPlayedAt: string;
};
export type GuestClaim = {
  id: string;
  guestName: string;
  userId: string;
  displayName: string;
  photoUrl: string | null;
};
export type GuestList = {
  /** Most recent first */
  guests: Guest[];
  claims: GuestClaim[];
};
export type ClaimOffer = {
  /** With the first name only */
  guest: Guest;
  recorderName: string;
  recentMatches: MatchSummary[];
  status: "available" | "requested" | "ownLink";
};
export type Health = {
  status: "ok";
};
export type MatchPage = {
  items: MatchSummary[];
  nextCursor: string | null;
};
export type HomeFeed = {
  live: MatchSummary[];
  upcoming: MatchSummary[];
  results: MatchSummary[];
};
export type RatingBreakdown = {
  resultPoints: number;
  goalPoints: number;
  assistPoints: number;
  cleanSheetPoints: number;
  capPoints: number;
  change: number;
};
export type MatchPlayerResult = {
  userId: string;
  side: "home" | "away";
  goals: number;
  assists: number;
  cleanSheet: boolean;
  ratingBefore: number;
  ratingAfter: number;
  /** Null when the match is unrated */
  breakdown: RatingBreakdown | null;
};
export type FullTimeSummary = {
  /** Highest rating change first. Empty unless the match is finished. */
  players: MatchPlayerResult[];
  viewer: MatchPlayerResult | null;
};
export type LineupInput = {
  formation: string;
  participants: {
    participantId: string;
    userId: string | null;
    guestName: string | null;
    shirtNumber: number | null;
    starter: boolean;
    slot: number | null;
    /** The user played as a guest and is not rated. Ignored in requests */
    claimed?: boolean;
  }[];
};
export type MatchUpdate = {
  id: string;
  matchVersion: number;
  /** The version that `events` applies to */
  previousVersion: number;
  /** A value that differs from the stored match requires a refetch */
  detailsVersion: number;
  status: "scheduled" | "live" | "halftime" | "finished" | "abandoned";
  score: {
    home: number;
    away: number;
  };
  shootout: {
    home: number;
    away: number;
  } | null;
  clockState: ClockState;
  firstEventIndex: number;
  /** Replaces the events from `firstEventIndex` onwards */
  events: MatchEvent[];
  lastClientSeq: number;
  lastHeartbeatAt: number | null;
};
export type CommandBatchResult = {
  /** The first command that was not stored. Earlier ones are stored. */
  rejection: {
    commandId: string;
    error: ErrorBody;
  } | null;
  /** Null when `update` is set */
  match: Match | null;
  /** The change since `baseVersion` */
  update: MatchUpdate | null;
};
export type EventDetailsInput =
  | {
      type: "goal";
      side: "home" | "away";
      playerId: string | null;
      assistId: string | null;
      tags: ("header" | "long_range" | "free_kick" | "penalty" | "own_goal")[];
      golazo: boolean;
    }
  | {
      type: "penalty";
      side: "home" | "away";
      playerId: string | null;
      penaltyResult: "scored" | "missed" | "saved";
    }
  | {
      type: "card";
      side: "home" | "away";
      playerId: string | null;
      cardColour: "yellow" | "red";
    }
  | {
      type: "sub";
      side: "home" | "away";
      offId: string | null;
      onId: string | null;
    };
export type MatchCommandInput =
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind:
        | "endFirstHalf"
        | "startSecondHalf"
        | "finish"
        | "abandon"
        | "pauseClock"
        | "resumeClock"
        | "noop";
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "kickOff";
      lineups: {
        home: LineupInput | null;
        away: LineupInput | null;
      };
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "setAddedTime";
      addedMinutes: number;
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "recordEvent";
      details: EventDetailsInput;
      occurredAt?: {
        minute: number;
        addedMinute: number;
      };
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "editEvent";
      targetEventId: string;
      details: EventDetailsInput;
      occurredAt?: {
        minute: number;
        addedMinute: number;
      };
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "undoEvent";
      targetEventId: string;
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "changeLineup";
      side: "home" | "away";
      lineup: LineupInput | null;
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "recordShootout";
      shootout: {
        home: number;
        away: number;
      } | null;
    }
  | {
      id: string;
      clientSeq: number;
      /** Epoch milliseconds */
      clientTimestamp: number;
      period: 1 | 2;
      elapsedSec: number;
      kind: "enterResult";
      score: {
        home: number;
        away: number;
      };
      shootout: {
        home: number;
        away: number;
      } | null;
    };
export type UploadedMedia = {
  /** Relative to the API's origin */
  url: string;
};
export type TeamSummary = {
  id: string;
  name: string;
  shortName: string;
  colours: string[];
  badgeUrl: string | null;
  city: string;
};
export type Notification = {
  id: string;
  kind:
    | "message"
    | "connection_requested"
    | "connection_accepted"
    | "added_to_lineup"
    | "match_invitation"
    | "match_moved"
    | "match_cancelled"
    | "spot_opened"
    | "spot_confirmed"
    | "player_dropped_out"
    | "guest_claim_requested"
    | "guest_claim_approved"
    | "guest_claim_declined"
    | "added_to_team"
    | "team_added_to_match"
    | "team_added_to_tournament"
    | "recorder_assigned"
    | "fixture_assigned"
    | "fixtures_delayed"
    | "kick_off"
    | "result"
    | "result_corrected"
    | "badge_earned";
  createdAt: string;
  isRead: boolean;
  /** Absent when there is none, or the account is deleted */
  actor?: CirclePlayer;
  match?: MatchSummary;
  team?: TeamSummary;
  tournament?: {
    id: string;
    name: string;
  };
  badgeKind?:
    | "goal_hunter"
    | "clean_sheet_guardian"
    | "streak_master"
    | "elite_rating"
    | "top_100";
  /** Of a cancelled match */
  kickOffAt?: string;
  messageText?: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
  listedAt: string;
};
export type UnreadCounts = {
  notificationCount: number;
  messageCount: number;
  requestCount: number;
};
export type NotificationPreferences = {
  mutedCategories: (
    | "messages"
    | "connections"
    | "selections"
    | "kickOffs"
    | "results"
    | "badges"
  )[];
};
export type PlayerRanks = {
  global: number;
  country: number;
  city: number;
  friends: number;
};
export type BadgeKind =
  | "goal_hunter"
  | "clean_sheet_guardian"
  | "streak_master"
  | "elite_rating"
  | "top_100";
export type Badge = {
  kind: BadgeKind;
  active: boolean;
  /** When the badge was first earned; it stays after the badge is lost */
  earnedAt: string | null;
  /** Recent goals, clean sheets, consecutive wins, rating or global rank */
  currentValue: number;
  /** True on the player's own profile until they have seen the celebration */
  isNew: boolean;
};
export type PlayerProfile = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  position: PlayerPosition;
  city: string;
  rating: number;
  lookingForGame: boolean;
  team: {
    id: string;
    name: string;
  } | null;
  /** The latest rating change */
  trend: number;
  ranks: PlayerRanks;
  /** The last five outcomes, oldest first */
  form: ("win" | "draw" | "loss")[];
  badges: Badge[];
};
export type PlayerMatch = {
  match: MatchSummary;
  outcome: "win" | "draw" | "loss";
  goals: number;
  assists: number;
  cleanSheet: boolean;
  /** Null for an unrated match */
  breakdown: RatingBreakdown | null;
};
export type PlayerMatchPage = {
  items: PlayerMatch[];
  nextCursor: string | null;
};
export type RatingPoint = {
  playedAt: string;
  /** After the match */
  rating: number;
  change: number;
};
export type AssistPartner = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
  goalCount: number;
};
export type PlayerInsights = {
  matchCount: number;
  winCount: number;
  drawCount: number;
  lossCount: number;
  goals: number;
  assists: number;
  cleanSheets: number;
  golazos: number;
  /** The last 20 rated matches, oldest first */
  ratingHistory: RatingPoint[];
  /** The goals in each of the last 12 matches, oldest first */
  recentGoals: number[];
  bestAssistPartner: AssistPartner | null;
};
export type MatchProgress = {
  /** Null when the match is unrated, or a later match has changed the player's rating */
  ranks: {
    before: PlayerRanks;
    after: PlayerRanks;
  } | null;
  earnedBadgeKinds: BadgeKind[];
};
export type SpotlightReason = {
  kind:
    | "recentGoals"
    | "recentAssists"
    | "recentCleanSheets"
    | "recentWins"
    | "scoringStreak"
    | "cleanSheetStreak"
    | "winStreak"
    | "headToHeadGoals"
    | "ratingGain"
    | "nearGoalHunter"
    | "nearCleanSheetGuardian"
    | "nearStreakMaster"
    | "nearEliteRating"
    | "matchesPlayed"
    | "noHistory"
    | "guest";
  /** The figure that the kind names: goals, clean sheets, consecutive matches, points */
  count: number;
  /** How many matches the figure covers */
  matchCount: number;
};
export type Spotlight = {
  side: "home" | "away";
  /** A participant id, or a roster member id for a side without a line-up */
  playerId: string;
  userId: string | null;
  reason: SpotlightReason;
  /** Null for a deleted account and for an anonymous guest */
  name: string | null;
  shirtNumber: number | null;
  photoUrl: string | null;
  rating: number | null;
};
export type PreviewFact =
  | {
      kind: "headToHead";
      homeWinCount: number;
      drawCount: number;
      awayWinCount: number;
    }
  | {
      kind: "lastMeeting" | "averageRating";
      home: number;
      away: number;
    }
  | {
      kind:
        | "winStreak"
        | "unbeatenStreak"
        | "lossStreak"
        | "homeWins"
        | "cleanSheets"
        | "goalsScored";
      side: "home" | "away";
      count: number;
      matchCount: number;
    }
  | {
      kind: "firstMeeting" | "littleHistory";
    };
export type Preview = {
  homeWinPct: number;
  drawPct: number;
  awayWinPct: number;
  form: {
    /** The latest outcomes, oldest first */
    home: ("win" | "draw" | "loss")[];
    /** The latest outcomes, oldest first */
    away: ("win" | "draw" | "loss")[];
  };
  /** The sides that had no line-up */
  unannouncedSides: ("home" | "away")[];
  spotlights: Spotlight[];
  facts: PreviewFact[];
  matchId: string;
  generatedAt: string;
  canRegenerateAt: string;
  /** Whether the line-ups, teams or format have changed since generatedAt */
  isOutdated: boolean;
};
export type PreviewLookup = {
  preview: Preview | null;
};
export type PublicLink = {
  /** The deep link path with its token. The link is `<server>/app/<path>`. */
  path: string;
  canRevoke: boolean;
};
export type RankingEntry = {
  rank: number;
  userId: string;
  displayName: string;
  photoUrl: string | null;
  position: PlayerPosition;
  teamName: string | null;
  rating: number;
  /** The latest rating change */
  trend: number;
};
export type RankingPage = {
  items: RankingEntry[];
  previousCursor: string | null;
  nextCursor: string | null;
  /** The name of the country or city */
  scopeName: string | null;
  playerCount: number;
  ownEntry: RankingEntry;
  /** The gap to the player one rank above; null at rank 1 */
  pointsBehind: number | null;
};
export type YouTubeAccount = {
  /** False when the server has no Google credentials */
  isAvailable: boolean;
  /** Null when no channel is connected */
  channelTitle: string | null;
  /** Why the channel cannot stream now */
  problem:
    | (
        | "YOUTUBE_GRANT_REVOKED"
        | "YOUTUBE_PERMISSION_MISSING"
        | "YOUTUBE_NO_CHANNEL"
        | "YOUTUBE_LIVE_NOT_ENABLED"
        | "YOUTUBE_LIVE_BLOCKED"
        | "YOUTUBE_TITLE_INVALID"
        | "YOUTUBE_STREAM_INACTIVE"
        | "YOUTUBE_RATE_LIMITED"
        | "YOUTUBE_QUOTA_EXCEEDED"
        | "YOUTUBE_UNAVAILABLE"
        | null
      )
    | null;
};
export type StreamIngest = {
  stream: StreamSession;
  /** Contains the stream key */
  ingestUrl: string;
};
export type TeamRole = "captain" | "player";
export type OwnTeam = {
  id: string;
  name: string;
  shortName: string;
  colours: string[];
  badgeUrl: string | null;
  city: string;
  viewerRole: TeamRole;
  memberCount: number;
};
export type OwnTeamPage = {
  items: OwnTeam[];
  nextCursor: string | null;
};
export type TeamMember = {
  id: string;
  userId: string | null;
  guestName: string | null;
  /** The player's or guest's name; outside the team, only a guest's first name */
  name: string;
  photoUrl: string | null;
  rating: number | null;
  position: PlayerPosition;
  shirtNumber: number | null;
  role: TeamRole;
};
export type Team = {
  id: string;
  name: string;
  shortName: string;
  colours: string[];
  badgeUrl: string | null;
  city: string;
  country: string;
  cityId: number | null;
  /** Null for a read-only team, which has no registered member */
  ownerId: string | null;
  viewerRole: TeamRole | null;
  members: TeamMember[];
  lastLineup: {
    formation: string;
    entries: {
      memberId: string;
      slot: number | null;
    }[];
  } | null;
};
export type TeamSearchPage = {
  items: TeamSummary[];
  nextCursor: string | null;
};
export type TeamStatistics = {
  matchCount: number;
  winCount: number;
  drawCount: number;
  lossCount: number;
  goalsFor: number;
  goalsAgainst: number;
  /** The latest outcomes, oldest first */
  form: ("win" | "draw" | "loss")[];
  topScorers: {
    memberId: string;
    goals: number;
    assists: number;
    matchCount: number;
  }[];
};
export type TeamRoleInput = "captain" | "player";
export type TeamInviteLink = {
  url: string;
  expiresAt: string;
};
export type TeamInvite = {
  team: TeamSummary;
  inviterName: string;
  memberCount: number;
  isMember: boolean;
};
export type TournamentSummary = {
  name: string;
  format: "knockout" | "league" | "mixed";
  /** Planned in a draft; generating fixtures sets it */
  teamCount: number;
  matchFormat: 3 | 5 | 7 | 11;
  id: string;
  status: "draft" | "running" | "finished";
  isOrganiser: boolean;
  /** Without byes */
  fixtureCount: number;
  decidedFixtureCount: number;
  startsAt: string | null;
  championName: string | null;
};
export type TournamentPage = {
  items: TournamentSummary[];
  nextCursor: string | null;
};
export type Entrant = {
  id: string;
  /** Null for a name-only team */
  teamId: string | null;
  name: string;
  shortName: string | null;
  colours: string[];
  badgeUrl: string | null;
  group: string | null;
  withdrawalPolicy: ("remove_results" | "award_remaining" | null) | null;
  /** Whether the viewer, as a captain, can take their team out */
  canDetach: boolean;
};
export type Tournament = {
  name: string;
  format: "knockout" | "league" | "mixed";
  /** Planned in a draft; generating fixtures sets it */
  teamCount: number;
  groupsCount: number;
  legs: number;
  pointsWin: number;
  pointsDraw: number;
  matchFormat: 3 | 5 | 7 | 11;
  halfMinutes: number;
  schedule: {
    startsAt: string;
    pitchCount: number;
    slotMinutes: number;
  } | null;
  id: string;
  status: "draft" | "running" | "finished";
  isOrganiser: boolean;
  /** Without byes */
  fixtureCount: number;
  decidedFixtureCount: number;
  /** Null when nobody could succeed a deleted organiser */
  organiserId: string | null;
  organiserName: string | null;
  /** Whether a fixture has kicked off or has a ruling */
  hasStarted: boolean;
  knockoutRoundCount: number;
  championEntrantId: string | null;
  /** In seeding order */
  entrants: Entrant[];
};
export type StandingsRow = {
  entrantId: string;
  position: number;
  isTied: boolean;
  isQualifying: boolean;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
  points: number;
  form: ("win" | "draw" | "loss")[];
  liveScore: {
    goalsFor: number;
    goalsAgainst: number;
  } | null;
};
export type StandingsTable = {
  group: string | null;
  isComplete: boolean;
  rows: StandingsRow[];
  ties: {
    entrantIds: string[];
    isDecisive: boolean;
  }[];
};
export type TournamentScorer = {
  entrantId: string;
  /** Null for a guest */
  userId: string | null;
  /** Null for a deleted player */
  name: string | null;
  photoUrl: string | null;
  goals: number;
  assists: number;
};
export type Fixture = {
  id: string;
  stage: "round_robin" | "knockout";
  /** From 1 in each stage */
  round: number;
  /** The winners of knockout fixtures 2n and 2n + 1 meet in fixture n of the next round */
  indexInRound: number;
  group: string | null;
  scheduledAt: string | null;
  pitch: number | null;
  homeEntrantId: string | null;
  awayEntrantId: string | null;
  ruling: ("home_walkover" | "away_walkover" | "void" | null) | null;
  outcome: ("played" | "walkover" | "void" | "bye" | null) | null;
  winnerEntrantId: string | null;
  /** Provisional while the outcome is null */
  score: {
    home: number;
    away: number;
  } | null;
  shootout: {
    home: number;
    away: number;
  } | null;
  /** Null until the fixture is opened, and after its match is abandoned */
  match: {
    id: string;
    status: "scheduled" | "live" | "halftime" | "finished" | "abandoned";
    clockState: ClockState;
    halfMinutes: number;
  } | null;
  recorder: {
    userId: string;
    displayName: string | null;
  } | null;
  /** Whether the viewer can open the fixture as a match or enter its result */
  canOpen: boolean;
};
export type FixturePage = {
  items: Fixture[];
  nextCursor: string | null;
};
export type OpenFixture = {
  id: string;
  tournamentId: string;
  tournamentName: string;
  stage: "round_robin" | "knockout";
  group: string | null;
  pitch: number | null;
  homeEntrantId: string | null;
  awayEntrantId: string | null;
  /** The organiser's ruling, which replaces the match's score */
  ruling?: ("home_walkover" | "away_walkover" | "void" | null) | null;
  matchFormat: 3 | 5 | 7 | 11;
  halfMinutes: number;
  scheduledAt: string | null;
  /** The scheduled match, once the fixture is opened */
  matchId: string | null;
  /** The version of the fixture's match */
  matchVersion?: number | null;
  home: {
    id: string;
    /** Null for a name-only team */
    teamId: string | null;
    name: string;
    shortName: string | null;
    colours: string[];
    badgeUrl: string | null;
  };
  away: {
    id: string;
    /** Null for a name-only team */
    teamId: string | null;
    name: string;
    shortName: string | null;
    colours: string[];
    badgeUrl: string | null;
  };
};
export type Push = {
  deliveryId: string;
  notification?: Notification;
  score?: MatchSummary;
};
export type ServerEvents = {
  "availability:changed": {
    id: string;
  };
  "chat:message": Message;
  "chat:read": {
    chatId: string;
    throughSequence: number;
    readerId: string;
    readAt: string;
  };
  "chats:changed": null | null;
  "circle:changed": null | null;
  "match:updated": MatchUpdate;
  "match:cancelled": {
    id: string;
  };
  "match:heartbeat": {
    id: string;
    lastHeartbeatAt: number;
  };
  "match:viewerCount": {
    id: string;
    viewerCount: number;
  };
  push: Push;
  "notifications:changed": null | null;
  "rankings:changed": {};
  "tournament:changed": {
    tournamentId: string;
  };
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useCreateAccountMutation,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useRequestSignInCodeMutation,
  useSignInMutation,
  useSignOutMutation,
  useListGamesQuery,
  useLazyListGamesQuery,
  useGetAvailabilityQuery,
  useLazyGetAvailabilityQuery,
  useChangeAvailabilityMutation,
  useReplyToMatchMutation,
  usePlayAgainMutation,
  useInvitePlayersMutation,
  useReplyForPlayerMutation,
  useRemoveInvitationMutation,
  useListSplitsQuery,
  useLazyListSplitsQuery,
  useSaveSplitMutation,
  useMarkBadgeSeenMutation,
  useListChatsQuery,
  useLazyListChatsQuery,
  useGetThreadQuery,
  useLazyGetThreadQuery,
  useSearchPlayersQuery,
  useLazySearchPlayersQuery,
  useListCircleQuery,
  useLazyListCircleQuery,
  useListRivalsQuery,
  useLazyListRivalsQuery,
  useGetCirclePlayerQuery,
  useLazyGetCirclePlayerQuery,
  useRemoveConnectionMutation,
  useRequestConnectionMutation,
  useAcceptConnectionMutation,
  useDeclineConnectionMutation,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useFindCityAtMutation,
  useListGuestsQuery,
  useLazyListGuestsQuery,
  useCreateClaimLinkMutation,
  useGetClaimOfferQuery,
  useLazyGetClaimOfferQuery,
  useRequestClaimMutation,
  useDecideClaimMutation,
  useGetLivenessQuery,
  useLazyGetLivenessQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useListMatchesQuery,
  useLazyListMatchesQuery,
  useCreateMatchMutation,
  useGetHomeFeedQuery,
  useLazyGetHomeFeedQuery,
  useGetMatchQuery,
  useLazyGetMatchQuery,
  useEditMatchMutation,
  useCancelMatchMutation,
  useGetFullTimeSummaryQuery,
  useLazyGetFullTimeSummaryQuery,
  useSaveLineupMutation,
  useSubmitMatchCommandsMutation,
  useSendMatchHeartbeatMutation,
  useHandOverMatchMutation,
  useTakeOverMatchMutation,
  useReclaimMatchMutation,
  useUploadMediaMutation,
  useSetProfilePhotoMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetUnreadCountsQuery,
  useLazyGetUnreadCountsQuery,
  useGetNotificationPreferencesQuery,
  useLazyGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
  useGetPlayerQuery,
  useLazyGetPlayerQuery,
  useListPlayerMatchesQuery,
  useLazyListPlayerMatchesQuery,
  useGetPlayerInsightsQuery,
  useLazyGetPlayerInsightsQuery,
  useGetMatchProgressQuery,
  useLazyGetMatchProgressQuery,
  useGetPreviewQuery,
  useLazyGetPreviewQuery,
  useGeneratePreviewMutation,
  useEnsurePublicLinkMutation,
  useRevokePublicLinkMutation,
  useGetRankingQuery,
  useLazyGetRankingQuery,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useCreateReportMutation,
  useGetListingDisputeQuery,
  useLazyGetListingDisputeQuery,
  useDisputeListingMutation,
  useGetYouTubeAccountQuery,
  useLazyGetYouTubeAccountQuery,
  useConnectYouTubeMutation,
  useDisconnectYouTubeMutation,
  useStartYouTubeAuthorizationMutation,
  useStartStreamMutation,
  useResumeStreamMutation,
  useSendStreamHeartbeatMutation,
  useStopStreamMutation,
  useListTeamsQuery,
  useLazyListTeamsQuery,
  useCreateTeamMutation,
  useSearchTeamsQuery,
  useLazySearchTeamsQuery,
  useGetTeamQuery,
  useLazyGetTeamQuery,
  useUpdateTeamMutation,
  useSetTeamBadgeMutation,
  useGetTeamStatisticsQuery,
  useLazyGetTeamStatisticsQuery,
  useDetachTeamFromMatchMutation,
  useAddTeamMemberMutation,
  useUpdateTeamMemberMutation,
  useRemoveTeamMemberMutation,
  useCreateTeamInviteMutation,
  useRevokeTeamInvitesMutation,
  useGetTeamInviteQuery,
  useLazyGetTeamInviteQuery,
  useAcceptTeamInviteMutation,
  useListTournamentsQuery,
  useLazyListTournamentsQuery,
  useCreateTournamentMutation,
  useGetTournamentQuery,
  useLazyGetTournamentQuery,
  useUpdateTournamentMutation,
  useRenameTournamentMutation,
  useDeleteTournamentMutation,
  useGetStandingsQuery,
  useLazyGetStandingsQuery,
  useListTournamentScorersQuery,
  useLazyListTournamentScorersQuery,
  useAddEntrantsMutation,
  useRemoveEntrantMutation,
  useSetEntrantWithdrawalMutation,
  useDetachEntrantMutation,
  useSeedEntrantsMutation,
  useOrderTieMutation,
  useGenerateFixturesMutation,
  useDeleteFixturesMutation,
  useListFixturesQuery,
  useLazyListFixturesQuery,
  useDelayFixturesMutation,
  useGetBracketQuery,
  useLazyGetBracketQuery,
  useListOpenFixturesQuery,
  useLazyListOpenFixturesQuery,
  useListTeamFixturesQuery,
  useLazyListTeamFixturesQuery,
  useListOwnFixturesQuery,
  useLazyListOwnFixturesQuery,
  useOpenFixtureMutation,
  useStoreOfflineFixtureMatchMutation,
  useEnterFixtureResultMutation,
  useSetFixtureRulingMutation,
  useSetFixtureRecorderMutation,
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
} = injectedRtkApi;
