import { formatNotification } from '../src/screens/notifications/formatNotification';

test.each([
  ['community', 'Film club', 'Film club'],
  ['relatives', 'Jonas Lind', 'Relatives group for Jonas Lind'],
])('a message in the %s group %j has the body %j', (groupKind, groupName, expectedBody) => {
  expect(formatNotification({ kind: 'message', params: { groupKind, groupName } }).body).toBe(expectedBody);
});
