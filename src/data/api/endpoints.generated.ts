import { baseApi as api } from "./baseApi";
export const addTagTypes = ["Account", "Circle", "Media"] as const;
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
export type CirclePlayerPage = {
  items: CirclePlayer[];
  nextCursor: string | null;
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
export type ServerEvents = {};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useCreateAccountMutation,
  useUpdateAccountMutation,
  useRequestSignInCodeMutation,
  useSignInMutation,
  useSignOutMutation,
  useSearchPlayersQuery,
  useLazySearchPlayersQuery,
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
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
} = injectedRtkApi;
