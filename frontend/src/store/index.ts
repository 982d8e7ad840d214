import { combineSlices, configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { z } from 'zod';
import { appearance, appearanceSchema } from './appearance';
import { biometricUnlock, biometricUnlockSchema } from './biometricUnlock';
import { call } from './call';
import { chatDrafts } from './chatDrafts';
import { connection } from './connection';
import { outbox, outboxSchema } from './outbox';
import { overviewView, overviewViewSchema } from './overviewView';
import { push, pushSchema } from './push';
import { serviceSelectionSchema, service } from './service';
import { auth, signedOut } from './auth';

const slices = combineSlices(
  appearance,
  auth,
  biometricUnlock,
  call,
  chatDrafts,
  connection,
  outbox,
  overviewView,
  push,
  service,
);
export type AppState = ReturnType<typeof slices>;

/** The slices persisted in AsyncStorage, each with the schema that validates it on restore. */
export const PERSISTED_SLICES: { [Name in keyof AppState]?: z.ZodType<AppState[Name]> } = {
  appearance: appearanceSchema,
  biometricUnlock: biometricUnlockSchema,
  outbox: outboxSchema,
  overviewView: overviewViewSchema,
  push: pushSchema,
  service: serviceSelectionSchema,
};

export const stateRestored = createAction<Partial<AppState>>('stateRestored');

function reducer(state: AppState | undefined, action: UnknownAction): AppState {
  if (stateRestored.match(action)) return slices({ ...state, ...action.payload }, action);
  if (signedOut.match(action))
    return slices({ appearance: state?.appearance, connection: state?.connection }, action);
  return slices(state, action);
}

export const createStore = () => configureStore({ reducer });
export type AppStore = ReturnType<typeof createStore>;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
