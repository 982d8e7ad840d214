import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const outboxMessageSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  serviceId: z.string(),
  body: z.string(),
  mediaPath: z.string().nullable(),
  /** A failed message is skipped until the user retries or discards it. */
  status: z.enum(['pending', 'failed']),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

export const outboxSchema = z.object({ messages: z.array(outboxMessageSchema).default([]) });

/** The chat messages that the server has not confirmed, oldest first. */
export const outbox = createSlice({
  name: 'outbox',
  initialState: outboxSchema.parse({}),
  reducers: {
    messageQueued(state, { payload }: PayloadAction<Omit<OutboxMessage, 'status'>>) {
      state.messages.push({ ...payload, status: 'pending' });
    },
    messageStatusChanged(state, { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'status'>>) {
      const message = state.messages.find(({ id }) => id === payload.id);
      if (message) message.status = payload.status;
    },
    /** Drops the messages of every service that is not in `serviceIds`. */
    outboxRestricted(state, { payload: serviceIds }: PayloadAction<string[]>) {
      state.messages = state.messages.filter(({ serviceId }) => serviceIds.includes(serviceId));
    },
    messageDequeued(state, { payload: messageId }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ id }) => id !== messageId);
    },
  },
});

export const { messageQueued, messageStatusChanged, messageDequeued, outboxRestricted } = outbox.actions;
