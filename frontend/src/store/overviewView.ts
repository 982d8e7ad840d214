import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const GROUPINGS = ['department', 'time', 'citizen'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const COUNT_FILTERS = ['overdue', 'mine', 'notTaken', 'done'] as const;
export type CountFilter = (typeof COUNT_FILTERS)[number];

export const overviewViewSchema = z.object({
  grouping: z.enum(GROUPINGS).default('department'),
  countFilter: z.enum(COUNT_FILTERS).nullable().default(null),
  /** Empty means all departments. */
  departmentIds: z.array(z.string()).default([]),
});
export type OverviewView = z.infer<typeof overviewViewSchema>;

export const overviewView = createSlice({
  name: 'overviewView',
  initialState: overviewViewSchema.parse({}),
  reducers: {
    overviewViewChanged: (state, { payload }: PayloadAction<Partial<OverviewView>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { overviewViewChanged } = overviewView.actions;
