import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { PreviewPage } from '../../scripts/PreviewPage';
import { buildCompletion, buildMember, buildMission, buildRecords } from '../builders';
import { buildBackupText } from '../support/records';
import { assertVisible, completeOnboarding, setUpBrowser } from './browserHarness';

const CODE_TAP_COUNT = 5;

async function countTaps({ page }: PreviewPage, runSteps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runSteps();
  return (await counter.jsonValue()).tapCount;
}

async function addTemplates(app: PreviewPage, buttonName: string, titles: string[]) {
  await app.pressControl(buttonName);
  for (const title of titles) await app.pressControl(title, 'checkbox');
  await app.pressControl(`Add ${titles.length} ideas`);
}

describe('tap counts', () => {
  const openApp = setUpBrowser();

  it('sets up one child, five missions and three wishes in at most 30 taps', async (test) => {
    const app = await openApp();
    const tapCount = await countTaps(app, async () => {
      await completeOnboarding(app, 'Léo');
      await addTemplates(app, 'Choose missions', [
        'Brush teeth',
        'Make the bed',
        'Homework',
        'Tidy up toys',
        'Set the table',
      ]);
      await addTemplates(app, 'Choose wishes', ['Ice cream', 'Pick the film', 'Bike ride']);
    });

    test.diagnostic(`${tapCount} taps`);
    assert.ok(tapCount <= 30, `Set-up took ${tapCount} taps`);
    await assertVisible(app, /^Léo, .* 5 left today/);
    await app.openTab('Wishes');
    await assertVisible(app, /^Ask for Bike ride/);
    assert.equal(await app.getControl(/^Ask for/).count(), 3);
  });

  it('clears 15 pending missions in two taps plus the code', async () => {
    const members = ['Léo', 'Mia', 'Noa'].map((name) => buildMember({ name }));
    const missions = Array.from({ length: 5 }, () => buildMission());
    const completions = members.flatMap((member) =>
      missions.map((mission) => buildCompletion(member, mission, { status: 'pending' })),
    );
    const buffer = Buffer.from(buildBackupText(buildRecords({ members, missions, completions })));
    const app = await openApp();
    await app.enterCode('1234');
    await app.enterCode('1234');
    await app.pickFile('I have a backup', {
      name: 'backup (1)',
      mimeType: 'application/octet-stream',
      buffer,
    });
    await app.pressControl('Merge');
    await app.getControl('Parents, 15 waiting', 'tab').waitFor();
    await app.reloadApp();

    const tapCount = await countTaps(app, async () => {
      await app.openTab('Parents');
      await app.enterCode('1234');
      await app.pressControl('Approve all: Today');
    });

    assert.equal(tapCount, 2 + CODE_TAP_COUNT);
    await app.page.getByText('All caught up').waitFor();
  });
});
