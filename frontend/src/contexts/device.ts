import type { Device } from '../services/device/types';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('device');
