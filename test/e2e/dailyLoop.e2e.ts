import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { PreviewPage } from '../../scripts/PreviewPage';
import { assertVisible, completeOnboarding, setUpBrowser } from './browserHarness';
import { startDevServer } from './devServer';

async function createRecord(app: PreviewPage, buttonName: string, fields: Record<string, string>) {
  await app.pressControl(buttonName);
  for (const [label, text] of Object.entries(fields)) await app.enterText(label, text);
  await app.pressControl('Save');
}

describe('npm run dev', () => {
  const openApp = setUpBrowser();

  it('serves the whole daily loop, which survives a reload', async (test) => {
    const { url, stopServer } = await startDevServer();
    test.after(stopServer);
    const app = await openApp({ serverUrl: url });

    await completeOnboarding(app, 'Léo');
    await app.openTab('Wishes');
    await createRecord(app, 'New wish', { Title: 'Ice cream', 'Cost in points': '30' });
    await app.openTab('Goals');
    await createRecord(app, 'New goal', { Title: 'Zoo', 'Target in points': '100' });
    const thermometerFill = await app.page.waitForSelector('rect[fill="url(#level)"]');
    const emptyHeight = Number(await thermometerFill.getAttribute('height'));
    await app.openTab('Members');
    await app.pressControl(/^Léo,/);
    await createRecord(app, 'New mission', { Title: 'Homework', Points: '40' });

    await app.pressControl('Lock and hand over');
    await app.pressControl('Tick Homework');
    await app.pressControl('Back');
    await app.openTab('Parents');
    await app.enterCode('1234');
    await app.pressControl('Approve Homework for Léo');
    await app.openTab('Goals');
    await app.page.waitForFunction(
      ({ fill, minHeight }) => Number(fill.getAttribute('height')) > minHeight,
      { fill: thermometerFill, minHeight: emptyHeight + 40 },
    );

    await app.openTab('Wishes');
    await app.pressControl('Ask for Ice cream');
    await app.openTab('Parents');
    await app.pressControl('Approve Ice cream for Léo');

    await app.reloadApp();
    await assertVisible(app, 'Zoo, 40 of 100, 40%, Family');
    await app.pressControl('Léo, 10 points, streak 1, All done today');
    await app.pressControl('History');
    assert.equal(await app.page.getByText(/· Granted/).textContent(), '−30 · Granted');
  });
});
