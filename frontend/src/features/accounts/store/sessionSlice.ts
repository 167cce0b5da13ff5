import type { Farm, Session } from '@aquafarm/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deviceLanguage, type Language } from '@/i18n';
import { DEFAULT_SERVER } from '@/services/defaultServer';

export interface SessionState {
  server: string;
  language: Language;
  account: Session | null;
  /** The farm on show. */
  farmId: string | null;
  /** That farm was just created, and opens at its units. */
  isNewFarm?: boolean;
}

const initialState = (): SessionState => ({
  server: DEFAULT_SERVER,
  language: deviceLanguage(),
  account: null,
  farmId: null,
});

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<{ account: Session; server?: string; farmId?: string }>) {
      const farms = payload.account.memberships.map((membership) => membership.farm_id);
      state.account = payload.account;
      state.server = payload.server ?? state.server;
      state.farmId = farms.find((id) => id === (payload.farmId ?? state.farmId)) ?? farms[0] ?? null;
    },
    farmCreated(state, { payload }: PayloadAction<Farm>) {
      state.account?.memberships.push({ farm_id: payload.id, farm_name: payload.name, profile: 'admin' });
      state.farmId = payload.id;
      state.isNewFarm = true;
    },
    farmOpened(state) {
      delete state.isNewFarm;
    },
    signedOut(state) {
      state.account = null;
    },
    farmChosen(state, { payload }: PayloadAction<string>) {
      state.farmId = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});

export const { signedIn, signedOut, farmCreated, farmOpened, farmChosen, languageChosen } = sessionSlice.actions;
