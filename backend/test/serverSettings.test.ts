import { expect, test } from 'vitest';
import { readSettings } from '../src/config/settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://dagsro@127.0.0.1/dagsro',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'dagsro@town.example',
  MEDIA_DIR: 'media',
  SIGNING_SECRET: 'x'.repeat(32),
};

test('optional settings default to port 3000 and no ICE servers', () => {
  expect(readSettings(VALID_ENVIRONMENT)).toMatchObject({ port: 3000, iceServers: [] });
});

test.for(Object.keys(VALID_ENVIRONMENT))('a missing %s is named in the error', (name) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: ' ' })).toThrow(`${name} is missing`);
});

test.for([
  ['DATABASE_URL', 'mysql://127.0.0.1/dagsro'],
  ['PORT', 'eighty'],
  ['SIGNING_SECRET', 'short'],
  ['ICE_SERVERS', 'turn:host'],
])('%s=%s is named in the error', ([name, value]) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} is wrong`);
});
