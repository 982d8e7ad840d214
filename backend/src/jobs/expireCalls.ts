import { closeCall, closeStaleCalls, lockOpenCalls } from '../services/calls/closeCalls';
import type { Job, Payloads } from './queue';

export const markCallMissed: Job<Payloads['markCallMissed']> = {
  async run({ id }) {
    const [call] = await lockOpenCalls({ id, status: 'ringing' });
    if (call) await closeCall(call, 'missed');
  },
};

/** Closes the calls that a killed server process left open. */
export const expireCalls: Job = {
  schedule: '* * * * *',
  run: () => closeStaleCalls(),
};
