import { people } from './001-people';
import { signIns } from './002-sign-ins';
import { libraries } from './003-libraries';
import { files } from './004-files';
import { notifications } from './005-notifications';
import { plans } from './006-plans';
import { staffNotes } from './007-staff-notes';
import { awayAndBusy } from './008-away-and-busy';
import { dayTools } from './009-day-tools';
import { invitations } from './010-invitations';
import { media } from './011-media';
import { groups } from './012-groups';
import { calls } from './013-calls';
import { news } from './014-news';
import { readMarkers } from './015-read-markers';
import { createRequests } from './016-create-requests';

/** In the order in which they run. A released migration is never edited or renamed. */
export const migrations = {
  '001-people': people,
  '002-sign-ins': signIns,
  '003-libraries': libraries,
  '004-files': files,
  '005-notifications': notifications,
  '006-plans': plans,
  '007-staff-notes': staffNotes,
  '008-away-and-busy': awayAndBusy,
  '009-day-tools': dayTools,
  '010-invitations': invitations,
  '011-media': media,
  '012-groups': groups,
  '013-calls': calls,
  '014-news': news,
  '015-read-markers': readMarkers,
  '016-create-requests': createRequests,
};
