import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Account } from '../api/endpoints.generated';

const { getAccount, createAccount, updateAccount } = api.endpoints;

const initialState: { profile: Account | null } = { profile: null };

/** The signed-in user. It is kept apart from the query cache, which evicts entries, so that offline launch always works. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived: (_state, action: PayloadAction<Account | null>) => ({ profile: action.payload }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(getAccount.matchFulfilled, createAccount.matchFulfilled, updateAccount.matchFulfilled),
      (_state, action) => ({ profile: action.payload }),
    ),
  selectors: { selectAccount: state => state.profile },
});

export const { accountReceived } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
