import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { messageQueued, type OutboxMessage } from './outbox';

type ChatDraft = Pick<OutboxMessage, 'body' | 'mediaPath'>;

export const EMPTY_DRAFT: ChatDraft = { body: '', mediaPath: null };

/** Unsent input by group id, so that leaving a chat does not discard it. */
export const chatDrafts = createSlice({
  name: 'chatDrafts',
  initialState: {} as Record<string, ChatDraft>,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ groupId: string } & Partial<ChatDraft>>) {
      const { groupId, ...changes } = payload;
      state[groupId] = { ...(state[groupId] ?? EMPTY_DRAFT), ...changes };
    },
  },
  extraReducers(builder) {
    builder.addCase(messageQueued, (state, { payload }) => {
      delete state[payload.groupId];
    });
  },
});

export const { draftChanged } = chatDrafts.actions;
