import { EMPTY_DRAFT, type RosterDraft } from '@hoopbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session';

interface DraftsState {
  ownerId: string | null;
  bySession: Record<string, RosterDraft>;
}

const initialState: DraftsState = { ownerId: null, bySession: {} };

/** Unsaved rosters. They hold ids but no names, and last until another account signs in. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      {
        payload: { sessionId, draft },
      }: PayloadAction<{ sessionId: string; draft: RosterDraft }>,
    ) {
      if (draft.sent || draft.edits.length > 0)
        state.bySession[sessionId] = draft;
      else delete state.bySession[sessionId];
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, { payload: { parent } }) =>
      state.ownerId === parent.id
        ? state
        : { ownerId: parent.id, bySession: {} },
    ),
  selectors: {
    selectDraft: (state, sessionId: string) =>
      state.bySession[sessionId] ?? EMPTY_DRAFT,
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
