import { TOOLS } from '@dagsro/contract';
import { openTool } from './support/dayToolSteps';
import { expect, test } from './support/fixtures';
import { getButton, getTab, getText } from './support/locators';

/** A service always has the signed-in member, so Profiles is empty only under `emptyFilter`. */
const EMPTY_STATES = {
  myDay: { name: 'My day', title: 'Nothing planned today', createLabel: 'Add' },
  meals: { name: 'Meal plan', title: 'No meals on this day', createLabel: 'Add meal' },
  activities: { name: 'Activities', title: 'No upcoming activities', createLabel: 'Add activity' },
  roster: { name: 'Duty roster', title: 'No shifts for the rest of today', createLabel: 'Add shift' },
  groups: { name: /^Groups/, title: 'No groups yet', createLabel: 'New group' },
  news: { name: 'News', title: 'No news yet', createLabel: 'Write news' },
  booking: { name: 'Booking', title: 'Nothing to book yet', createLabel: 'Add resource' },
  calls: { name: 'Video call', title: 'Nobody to call yet' },
  // A citizen always has a relatives group of their own.
  relativesGroups: { name: 'Relatives groups', title: /^No (relatives groups|messages) yet$/ },
  gallery: { name: 'Gallery', title: 'No albums yet', createLabel: 'New album' },
  archive: { name: 'My archive', title: 'No files yet', createLabel: 'Add file', citizenCanCreate: true },
  profiles: { name: 'Profiles', title: 'Nobody found', emptyFilter: 'Relatives' },
};

for (const role of ['staff', 'citizen']) {
  test(`acceptance 12: every tool of a new service shows an empty state, with the create buttons of the role ${role}`, async ({
    server,
    openApp,
  }) => {
    const service = await server.addService();
    const page = await openApp(await service.add(role));

    for (const tool of TOOLS) {
      const { name, title, createLabel, citizenCanCreate = false, emptyFilter } = EMPTY_STATES[tool];
      await openTool(page, name);
      if (emptyFilter) await page.getByRole('radio', { name: emptyFilter }).click();
      await expect(getText(page, title)).toBeVisible();
      if (createLabel) {
        await expect(getButton(page, createLabel)).toBeVisible({
          visible: role === 'staff' || citizenCanCreate,
        });
      }
      await getTab(page, 'Home').click();
    }
  });
}
