// A child process for the app's Jest tests, whose runtime cannot load the server. It sends its address and
// clock to the parent, and deletes its data when the parent disconnects.
import { once } from 'node:events';
import { seedSampleData } from '../../../dev/sample';
import { SAMPLE_PASSWORD } from '../../../dev/sample/people';
import createTemplateDatabase from './templateDatabase';
import { NOW, startTestServer } from './testServer';

const parentDisconnected = once(process, 'disconnect');
const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer();
try {
  await seedSampleData(server.parts);
  process.send({ url: server.url, now: NOW, password: SAMPLE_PASSWORD });
  await parentDisconnected;
} finally {
  await server.stop();
  await dropTemplateDatabase();
}
