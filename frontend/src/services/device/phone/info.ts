import { getModel, getSystemName } from 'react-native-device-info';
import type { DeviceInfo } from '../types';

export const info: DeviceInfo = {
  platform: getSystemName(),
  model: getModel(),
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
};
