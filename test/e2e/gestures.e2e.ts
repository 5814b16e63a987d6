import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { PreviewPage } from '../../scripts/PreviewPage';
import { assertVisible, setUpBrowser } from './browserHarness';

async function getHandleCenter(app: PreviewPage, title: string) {
  const { x, y, width, height } = (await app.getControl(`Reorder ${title}`).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves once the dropped order has been stored. */
async function dragMission(app: PreviewPage, title: string, targetTitle: string) {
  const { page } = app;
  await app.openTab('Parents');
  await app.enterCode('1234');
  await app.pressControl('Manage: Missions');
  await app.getControl(`Reorder ${title}`).hover();
  const target = await getHandleCenter(app, targetTitle);
  const storageBefore = await page.evaluate(() => JSON.stringify(localStorage));

  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x, target.y - 20, { steps: 30 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await page.waitForFunction((before) => JSON.stringify(localStorage) !== before, storageBefore);
}

async function listMissionsAfterReload(app: PreviewPage) {
  await app.reloadApp();
  await app.pressControl(/^Mia,/);
  await assertVisible(app, 'Tick Feed the cat');
  const titles = /^(Morning|After school|No folder|Brush teeth|Make the bed|Feed the cat)$/;
  return app.page.getByText(titles).allTextContents();
}

describe('gestures', () => {
  const openApp = setUpBrowser();

  it('check 12: a pointer drag within a folder persists after a reload', async () => {
    const app = await openApp({ query: '?demo' });
    await dragMission(app, 'Make the bed', 'Brush teeth');
    assert.deepEqual((await listMissionsAfterReload(app)).slice(0, 3), [
      'Morning',
      'Make the bed',
      'Brush teeth',
    ]);
  });

  it("a drop under another folder's header moves the mission there", async () => {
    const app = await openApp({ query: '?demo' });
    await dragMission(app, 'Feed the cat', 'Set the table');
    assert.deepEqual((await listMissionsAfterReload(app)).slice(3), [
      'After school',
      'Feed the cat',
    ]);
  });

  it('the day sheet takes a tick and closes', async () => {
    const app = await openApp({ query: '?demo' });
    for (const name of [/^Léo,/, 'Calendar', 'Thursday 7 January', 'Tick Homework', 'Close'])
      await app.pressControl(name);
    await assertVisible(app, 'Thursday 7 January, waiting for a parent');
  });

  it('scenario 6: a double tap at the bottom of the screen does not land on Undo', async () => {
    const app = await openApp({ query: '?demo', viewport: { width: 390, height: 668 } });
    await app.pressControl(/^Léo,/);
    await app.getControl('Tick Set the table').dblclick({ delay: 50 });
    await assertVisible(app, 'Undo');
    await assertVisible(app, 'Set the table: waiting for a parent');
  });

  it('scenario 6: a double tap at the bottom of the day sheet does not land on Undo', async () => {
    const app = await openApp({ query: '?demo', viewport: { width: 390, height: 460 } });
    for (const name of [/^Léo,/, 'Calendar', 'Thursday 7 January']) await app.pressControl(name);
    await app.getControl('Close').hover();
    await app.getControl('Tick Set the table').dblclick({ delay: 50 });
    await assertVisible(app, 'Undo');
    await assertVisible(app, 'Set the table: waiting for a parent');
  });

  it('a swipe on empty space does not displace the next row that is held', async () => {
    const app = await openApp({ query: '?demo' });
    await app.openTab('Parents');
    await app.enterCode('1234');
    await app.pressControl('Manage: Members');
    const { mouse } = app.page;
    const start = await getHandleCenter(app, 'Alex');
    await mouse.move(200, 650);
    await mouse.down();
    await mouse.move(200, 450, { steps: 20 });
    await mouse.up();

    await mouse.click(start.x, start.y, { delay: 300 });
    await app.page.waitForTimeout(500);
    assert.ok(Math.abs((await getHandleCenter(app, 'Alex')).y - start.y) < 5);
  });
});
