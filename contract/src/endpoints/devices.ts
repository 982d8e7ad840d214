import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { id, instant, listOf, nothing, orNull, title } from '../fields';
import { oneTimeCode } from '../oneTimeCodes';
import { signInReply } from './auth';

const pairedDevice = z.object({
  id,
  deviceName: z.string().nullable(),
  pairedByName: z.string(),
  pairedAt: instant,
});
export type PairedDevice = z.infer<typeof pairedDevice>;

const citizenInService = z.object({ serviceId: id, citizenId: id });

export const devicesApi = {
  list: {
    method: 'GET',
    path: '/devices',
    summary: "A citizen's paired devices that open the service",
    who: ['staff'],
    topics: ['devices', 'members'],
    input: citizenInService,
    reply: listOf(pairedDevice).extend({
      citizenName: z.string(),
      /** A citizen with a password cannot get sign-in codes. */
      hasPassword: z.boolean(),
      /** True for admins and the citizen's assigned staff, who may pair and remove devices. */
      canManage: z.boolean(),
    }),
  },
  sendSignInCode: {
    method: 'POST',
    path: '/devices/sign-in-codes',
    summary:
      "Mail the caller a code that pairs a citizen's device. For admins and the citizen's assigned staff",
    who: ['staff'],
    input: citizenInService,
    reply: nothing,
    refusals: ['HAS_PASSWORD'],
  },
  pair: {
    method: 'POST',
    path: '/devices/pair',
    summary:
      "Sign a citizen in with a code. The token opens only the services where the code's issuer is staff",
    who: 'anyone',
    input: z.object({ code: oneTimeCode, deviceName: orNull(title) }),
    reply: signInReply,
    refusals: ['TOO_MANY_ATTEMPTS'],
  },
  addService: {
    method: 'POST',
    path: '/devices/services',
    summary: "Add a service to the calling paired device with a sign-in code from that service's staff",
    who: 'signedIn',
    topics: ['access'],
    input: z.object({ code: oneTimeCode }),
    reply: nothing,
    refusals: ['TOO_MANY_ATTEMPTS'],
  },
  remove: {
    method: 'DELETE',
    path: '/devices/:id',
    summary: "Sign a paired device out of every service. For admins and the citizen's assigned staff",
    who: ['staff'],
    topics: ['devices'],
    input: z.object({ id, serviceId: id }),
    reply: nothing,
  },
} as const satisfies Endpoints;
