import { createEpub } from '../support/books';
import { expect, test } from './fixtures';

test.use({ timezoneId: 'Africa/Lagos' });

/** Replaces the web Notification API, whose prompt and notifications a headless browser cannot operate. */
function installNotificationStub(promptResult) {
  globalThis.deliveredNotifications = [];
  globalThis.Notification = function (title) {
    this.title = title;
    globalThis.deliveredNotifications.push(this);
  };
  Notification.permission = 'default';
  Notification.requestPermission = async () => (Notification.permission = promptResult);
}

async function restartAtNoon(page, promptResult = 'granted') {
  await page.clock.install({ time: '2026-06-10T12:00+01:00' });
  await page.addInitScript(installNotificationStub, promptResult);
  await page.reload();
}

async function readMinutes(app, minuteCount) {
  await app.openBook();
  for (let minute = 0; minute < minuteCount; minute++) {
    await app.page.clock.fastForward('01:00');
    await app.turnPages(1);
  }
  await app.closeBook();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

test('@check-8 reading 11 minutes with a goal of 10 fills the ring and extends a streak of 2 to 3', async ({
  app,
  page,
}) => {
  await restartAtNoon(page);
  await app.importFiles([await createEpub()]);
  await openTab(page, 'Stats');
  await app.getButton('Set goal').click();
  await page.getByRole('checkbox', { name: '10 min' }).click();
  await app.getButton('Save').click();
  await openTab(page, 'Library');
  for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
    await readMinutes(app, 1);
    await page.clock.fastForward('24:00:00');
  }
  await expect(app.getButton('Streak: 2 days')).toBeVisible();

  await readMinutes(app, 11);
  await openTab(page, 'Stats');

  const ring = app.getButton(/^Goal reached: 11 of 10 minutes/);
  await expect(ring.locator('circle').last()).toHaveCSS('stroke-dashoffset', '0px');
  await expect(ring.locator('circle')).toHaveCount(2);
  await expect(page.getByLabel('Current streak: 3 days')).toBeVisible();
});

test('pressing the daily reminder opens the current book', async ({ app, page }) => {
  await restartAtNoon(page);
  await app.importFiles([await createEpub()]);
  await app.openBook();
  await app.closeBook();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('13:30');
  // Settings are saved in order, so this switch turns on after the time is saved.
  await page.getByRole('switch', { name: 'Streak alerts' }).click();
  await expect(page.getByRole('switch', { name: 'Streak alerts' })).toBeChecked();
  await page.clock.fastForward('01:30:00');

  await page.evaluate(() =>
    globalThis.deliveredNotifications.find(({ title }) => title === 'Time to read').onclick(),
  );

  await expect(app.getPositionLabel()).toBeVisible();
});

test('a denied permission leaves the switch off and links to system settings', async ({ app, page }) => {
  await restartAtNoon(page, 'denied');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Streak alerts' }).click();
  await expect(app.getButton('Open system settings')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Streak alerts' })).not.toBeChecked();
});
