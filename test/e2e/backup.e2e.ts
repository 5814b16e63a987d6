import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertVisible, setUpBrowser } from './browserHarness';

describe('backup', () => {
  const openApp = setUpBrowser();

  it('carries a family from one browser context to another in a downloaded file', async () => {
    const sender = await openApp({ query: '?demo' });
    const expectedLabel = await sender.getControl(/^Mia,/).getAttribute('aria-label');
    await sender.openTab('Parents');
    await sender.enterCode('1234');
    await sender.pressControl('Manage: Settings and data');
    await sender.pressControl(/^Data,/);
    const [download] = await Promise.all([
      sender.page.waitForEvent('download'),
      sender.pressControl('Export / back up'),
    ]);
    assert.match(download.suggestedFilename(), /^wishpebble-2027-01-21-\d{6}\.json$/);

    const receiver = await openApp();
    await receiver.enterCode('9876');
    await receiver.enterCode('9876');
    await receiver.pickFile('I have a backup', await download.path());
    await receiver.pressControl('Merge');
    await assertVisible(receiver, expectedLabel!);
  });
});
