import { DAY_MS } from '@dagsro/contract';
import { Op } from 'sequelize';
import { now } from '../database/work';
import {
  CallSession,
  CreateRequest,
  Invitation,
  Notification,
  OneTimeCode,
  PlanChange,
  SignIn,
} from '../models';
import type { Job } from './queue';

const KEPT_DAYS = 90;

export const forgetExpired: Job = {
  schedule: '40 2 * * *',
  async run() {
    const old = { [Op.lt]: new Date(now().getTime() - KEPT_DAYS * DAY_MS) };
    await SignIn.destroy({ where: { expiresAt: { [Op.lt]: now() } } });
    await Notification.destroy({ where: { createdAt: old } });
    await Invitation.destroy({ where: { expiresAt: old } });
    await OneTimeCode.destroy({ where: { expiresAt: old } });
    await CallSession.destroy({ where: { endedAt: old } });
    await CreateRequest.destroy({ where: { createdAt: old } });
    await PlanChange.destroy({ where: { expiresAt: old } });
  },
};
