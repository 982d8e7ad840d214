import AsyncStorage from '@react-native-async-storage/async-storage';
import { PERSISTED_SLICES, stateRestored, type AppState, type AppStore } from '.';
import { corruptionFlagChanged } from './auth';

const SLICE_NAMES = Object.keys(PERSISTED_SLICES) as (keyof AppState)[];
const getStorageKey = (sliceName: string) => `dagsro.${sliceName}`;

/** Each slice has its own storage entry, so a corrupt entry does not affect the others. */
async function restoreSlice(store: AppStore, sliceName: keyof AppState): Promise<void> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(sliceName));
    if (json)
      store.dispatch(stateRestored({ [sliceName]: PERSISTED_SLICES[sliceName]?.parse(JSON.parse(json)) }));
  } catch {
    store.dispatch(corruptionFlagChanged(true));
    void AsyncStorage.removeItem(getStorageKey(sliceName));
  }
}

/** Restores the persisted slices, then writes each one whenever it changes. */
export async function persistSlices(store: AppStore): Promise<void> {
  await Promise.all(SLICE_NAMES.map((sliceName) => restoreSlice(store, sliceName)));
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const sliceName of SLICE_NAMES) {
      if (state[sliceName] === previousState[sliceName]) continue;
      void AsyncStorage.setItem(getStorageKey(sliceName), JSON.stringify(state[sliceName]));
    }
    previousState = state;
  });
}
