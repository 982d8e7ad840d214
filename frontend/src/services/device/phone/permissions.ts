import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../types';

const NAMES =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const permissions: Permissions = {
  request: async (what) => (await request(NAMES[what])) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
