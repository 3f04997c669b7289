import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Account",
  "Chats",
  "Thread",
  "Circle",
  "Media",
  "Reports",
  "Teams",
  "Matches",
  "TeamInvites",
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
      getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
        query: () => ({ url: `/health/live` }),
        providesTags: [],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: [],
      }),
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
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["Reports"],
        },
      ),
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
          body: queryArg.teamIdentityFieldsInput,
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
          body: queryArg.teamIdentityFieldsInput,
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
      addTeamMember: build.mutation<
        AddTeamMemberApiResponse,
        AddTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}/members`,
          method: "POST",
          body: queryArg.newTeamMemberInput,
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
          body: queryArg.teamMemberChangesInput,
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
export type GetLivenessApiResponse = /** status 200 Default Response */ Health;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse = /** status 200 Default Response */ Health;
export type GetReadinessApiArg = void;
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
  reportInput: ReportInput;
};
export type ListTeamsApiResponse =
  /** status 200 Default Response */ OwnTeamPage;
export type ListTeamsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateTeamApiResponse = /** status 200 Default Response */ Team;
export type CreateTeamApiArg = {
  teamIdentityFieldsInput: TeamIdentityFieldsInput;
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
  teamIdentityFieldsInput: TeamIdentityFieldsInput;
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
export type AddTeamMemberApiResponse = /** status 200 Default Response */ Team;
export type AddTeamMemberApiArg = {
  id: string;
  newTeamMemberInput: NewTeamMemberInput;
};
export type UpdateTeamMemberApiResponse =
  /** status 200 Default Response */ Team;
export type UpdateTeamMemberApiArg = {
  id: string;
  memberId: string;
  teamMemberChangesInput: TeamMemberChangesInput;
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
export type Health = {
  status: "ok";
};
export type UploadedMedia = {
  /** Relative to the API's origin */
  url: string;
};
export type ReportInput = {
  targetType: "user" | "message" | "team" | "match";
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
export type TeamIdentityFieldsInput = {
  name: string;
  shortName: string;
  colours: string[];
  location: CityChoiceInput;
};
export type TeamSummary = {
  id: string;
  name: string;
  shortName: string;
  colours: string[];
  badgeUrl: string | null;
  city: string;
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
export type NewTeamMemberInput =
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
export type TeamRoleInput = "captain" | "player";
export type TeamMemberChangesInput = {
  position?: PlayerPositionInput;
  shirtNumber?: number | null;
  role?: TeamRoleInput;
  guestName?: string;
};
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
export type ServerEvents = {
  "chat:message": Message;
  "chat:read": {
    chatId: string;
    throughSequence: number;
    readerId: string;
    readAt: string;
  };
  "chats:changed": null | null;
  "circle:changed": null | null;
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useCreateAccountMutation,
  useUpdateAccountMutation,
  useRequestSignInCodeMutation,
  useSignInMutation,
  useSignOutMutation,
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
  useGetLivenessQuery,
  useLazyGetLivenessQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useUploadMediaMutation,
  useSetProfilePhotoMutation,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useCreateReportMutation,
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
  useAddTeamMemberMutation,
  useUpdateTeamMemberMutation,
  useRemoveTeamMemberMutation,
  useCreateTeamInviteMutation,
  useRevokeTeamInvitesMutation,
  useGetTeamInviteQuery,
  useLazyGetTeamInviteQuery,
  useAcceptTeamInviteMutation,
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
} = injectedRtkApi;
