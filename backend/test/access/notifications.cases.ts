import { api } from '@dagsro/contract';
import { SIGNED_IN } from './cast';

const device = { token: 'device-1', platform: 'ios' };

async function notification({ planAppointment, citizen }) {
  await planAppointment();
  return { id: (await citizen.call(api.notifications.list)).items[0].id };
}

export const tables = {
  notifications: { row: notification, read: ['citizen'], write: ['citizen'] },
  device_tokens: {
    async row({ citizen }) {
      await citizen.call(api.notifications.registerDevice, device);
      return { user_id: citizen.id };
    },
    read: ['citizen'],
    write: ['citizen'],
  },
};

export const endpoints = {
  'notifications.list': { input: notification, allow: ['citizen'], hides: () => ['Dentist'] },
  'notifications.markRead': { input: notification, allow: ['citizen'] },
  'notifications.markAllRead': { input: () => ({ through: 1 }), allow: SIGNED_IN },
  'notifications.registerDevice': { input: () => device, allow: SIGNED_IN },
};
