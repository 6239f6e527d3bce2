import {
  identifierField,
  type Language,
  outranks,
  type Parent,
} from '@hoopbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { languageChosen } from './device';

/** A branch's riders of one day, with the key by which the server knows a repeat. */
interface SharedList {
  id: string;
  date: string;
  key: string;
}

interface SessionState {
  /** The signed-in account, with its current branch. */
  parent: Parent | null;
  /** What was typed to sign in, offered again after an expiry. */
  identifier: string;
  expired: boolean;
  childId: string | null;
  /** Chosen while signed in, and not yet on the server. */
  languageToSave?: Language;
  /** The children whose care notes were opened offline, which the audit log has yet to hear of. */
  careLooks?: string[];
  /** Likewise, the lists that were shared with a driver. */
  sharedLists?: SharedList[];
  /** The code of an invitation that waits for a sign-in. */
  invitation?: string;
  /** Rises when the account loses a family, a duty or part of either, whose records the phone must then forget. */
  accessLosses?: number;
}

const initialState: SessionState = {
  parent: null,
  identifier: '',
  expired: false,
  childId: null,
};

/** What was typed, unless the account has given that up since. */
function identifierToOffer({ parent, identifier }: SessionState) {
  const typed = identifierField.safeParse(identifier).data;
  return !parent || typed === parent.phone || typed === parent.email
    ? identifier
    : parent.phone;
}

const hasLostFamily = (before: Parent, now: Parent) =>
  before.families.some(
    had =>
      !now.families.some(
        ({ id, access }) =>
          id === had.id && (access === had.access || access === 'full'),
      ),
  );

const hasLostDuty = (before: Parent, now: Parent) =>
  before.workplaces.some(
    had =>
      !now.workplaces.some(
        ({ id, duty }) => id === had.id && !outranks(had.duty, duty),
      ),
  );

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      { invitation },
      { payload }: PayloadAction<{ parent: Parent; identifier: string }>,
    ) => ({ ...initialState, ...payload, invitation }),
    signedOut: () => initialState,
    signInExpired: state => ({
      ...initialState,
      identifier: identifierToOffer(state),
      expired: true,
    }),
    identifierOutdated(state, { payload }: PayloadAction<string>) {
      if (state.identifier === payload) state.identifier = '';
    },
    languageSaved(state, { payload }: PayloadAction<Language>) {
      if (state.languageToSave === payload) delete state.languageToSave;
    },
    accountUpdated(state, { payload }: PayloadAction<Parent>) {
      if (state.parent?.id !== payload.id) return;
      if (
        hasLostFamily(state.parent, payload) ||
        hasLostDuty(state.parent, payload)
      )
        state.accessLosses = (state.accessLosses ?? 0) + 1;
      Object.assign(state.parent, payload);
    },
    invitationHeld(state, { payload }: PayloadAction<string | undefined>) {
      state.invitation = payload;
    },
    careNoteOpenedOffline(state, { payload }: PayloadAction<string>) {
      state.careLooks = [...new Set(state.careLooks).add(payload)];
    },
    careLookLogged(state, { payload }: PayloadAction<string>) {
      state.careLooks = state.careLooks?.filter(id => id !== payload);
    },
    listShared(state, { payload }: PayloadAction<SharedList>) {
      (state.sharedLists ??= []).push(payload);
    },
    sharedListLogged(state, { payload }: PayloadAction<string>) {
      state.sharedLists = state.sharedLists?.filter(
        ({ key }) => key !== payload,
      );
    },
    childChosen(state, { payload }: PayloadAction<string>) {
      state.childId = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(languageChosen, (state, { payload }) => {
      if (state.parent) state.languageToSave = payload;
    }),
});

export const {
  signedIn,
  signedOut,
  signInExpired,
  identifierOutdated,
  languageSaved,
  accountUpdated,
  childChosen,
  careNoteOpenedOffline,
  careLookLogged,
  listShared,
  sharedListLogged,
  invitationHeld,
} = sessionSlice.actions;
