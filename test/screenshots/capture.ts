// `npm run screenshots`: writes docs/screenshots from the sample data, using the browser tests' fixtures.
import sharp from 'sharp';
import { seedSampleData } from '../../dev/sample';
import { getSampleId, serviceIds } from '../../dev/sample/people';
import { test } from '../support/fixtures';
import { getButton, getField, getTab, getText } from '../support/locators';
import { openTask } from '../support/overview';
import { getRadio, openNewForm } from '../support/planning';

const CAPTURE_TIME = '2027-02-10T07:11:00Z';
const SCALE_FACTOR = 1.5;
const GAP_PIXELS = 24;
const IMAGE_LOAD_DELAY_MS = 1500;

/** Opens My day as the sample person `personKey`. */
async function openMyDay(server, openApp, personKey, options) {
  server.clock.set(CAPTURE_TIME);
  const person = await server.signIn(getSampleId(personKey));
  const service = personKey === 'mette' ? 'all' : serviceIds.home;
  const page = await openApp(person, { service, deviceScaleFactor: SCALE_FACTOR, ...options });
  await getTab(page, 'My day').click();
  return page;
}

/** Saves `pages`, which must have the same viewport, side by side. */
async function saveScreenshot(fileName, pages) {
  await pages[0].waitForTimeout(IMAGE_LOAD_DELAY_MS);
  const images = await Promise.all(pages.map((page) => page.screenshot()));
  const { width, height } = await sharp(images[0]).metadata();
  const columnWidth = width + GAP_PIXELS;
  const canvas = { width: images.length * columnWidth + GAP_PIXELS, height: height + 2 * GAP_PIXELS };
  await sharp({ create: { ...canvas, channels: 3, background: '#dcdff0' } })
    .composite(
      images.map((input, index) => ({ input, left: GAP_PIXELS + index * columnWidth, top: GAP_PIXELS })),
    )
    .png({ palette: true })
    .toFile(`docs/screenshots/${fileName}.png`);
}

test.beforeAll(({ server }) => seedSampleData(server.parts));

test('readme.png', async ({ server, openApp }) => {
  const dayPage = await openMyDay(server, openApp, 'jonas');
  const routinePage = await openMyDay(server, openApp, 'jonas');
  await getButton(routinePage, /^Evening routine/).click();
  const overviewPage = await openMyDay(server, openApp, 'mette', { colorScheme: 'dark' });
  await saveScreenshot('readme', [dayPage, routinePage, overviewPage]);
});

test('my-day.png', async ({ server, openApp }) => {
  const dayPage = await openMyDay(server, openApp, 'jonas');
  const timelinePage = await openMyDay(server, openApp, 'jonas');
  await getText(timelinePage, 'Here today').evaluate((element) => element.scrollIntoView());
  await saveScreenshot('my-day', [dayPage, timelinePage, await openMyDay(server, openApp, 'lone')]);
});

test('week.png', async ({ server, openApp }) => {
  const page = await openMyDay(server, openApp, 'jonas', { viewport: { width: 1180, height: 760 } });
  await getButton(page, /Week 6/).click();
  await saveScreenshot('week', [page]);
});

test('planning.png', async ({ server, openApp }) => {
  const pages = [];
  for (const [itemType, title] of [
    ['Appointment', 'Swimming'],
    ['Appointment', 'Swimming'],
    ['Task', 'Water the plants'],
  ]) {
    const page = await openMyDay(server, openApp, 'mette', { service: serviceIds.home });
    await openNewForm(page, itemType);
    await getField(page, 'Title').fill(title);
    pages.push(page);
  }
  await getButton(pages[1], /^Picture/).click();
  await saveScreenshot('planning', pages);
});

test('staff.png', async ({ server, openApp }) => {
  const timePage = await openMyDay(server, openApp, 'mette');
  await getRadio(timePage, 'Time').click();
  const detailPage = await openMyDay(server, openApp, 'mette');
  await openTask(detailPage, 'Help to bed');
  const handoverPage = await openMyDay(server, openApp, 'mette');
  await getButton(handoverPage, /^Handover/).click();
  await saveScreenshot('staff', [timePage, detailPage, handoverPage]);
});
