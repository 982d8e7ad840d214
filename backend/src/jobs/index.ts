// Jobs by the names that they are stored under.
export { endExpiredMembership, endExpiredMemberships } from './endExpiredMemberships';
export { forgetExpired } from './forgetExpired';
export { removeAbandonedUploads, removeFileIfUnused } from './removeFiles';
export { topUpService, topUpServices } from './topUpSeries';
