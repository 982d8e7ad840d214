import { getInitials } from '../src/utils/names';

test.each([
  ['åge bak Østergård', 'ÅØ'],
  ['Jonas', 'J'],
  ['Floor 2', 'F2'],
  ['Football ⚽', 'F'],
  ['Mette (substitute)', 'MS'],
  ['🎬', '🎬'],
])('the initials of %j are %j', (name, expected) => expect(getInitials(name)).toBe(expected));
