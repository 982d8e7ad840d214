// Jobs by the names that they are stored under.
export { disconnectUsers } from './disconnectUsers';
export { endExpiredMembership, endExpiredMemberships } from './endExpiredMemberships';
export { expireCalls, markCallMissed } from './expireCalls';
export { forgetExpired } from './forgetExpired';
export { removeAbandonedUploads, removeFileIfUnused } from './removeFiles';
export { sendMail } from './sendMail';
export { topUpService, topUpServices } from './topUpSeries';
