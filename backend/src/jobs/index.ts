// Jobs by the names that they are stored under.
export { forgetExpired } from './forgetExpired';
export { topUpService, topUpServices } from './topUpSeries';
