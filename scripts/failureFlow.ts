import { DEMO_PARENT_CODE } from '../dev/demoServices';
import { type FlowContext, getMenuLabel } from './screenshotFlows';

/** Replaces the stored value whose key ends with `keySuffix`, then reloads. */
async function reloadWithValue(
  { app }: FlowContext,
  keySuffix: string,
  value: string,
): Promise<void> {
  await app.page.evaluate(
    (entry) => {
      const key = Object.keys(localStorage).find((candidate) =>
        candidate.endsWith(entry.keySuffix),
      );
      localStorage[String(key)] = entry.value;
    },
    { keySuffix, value },
  );
  await app.reloadApp();
}

export async function captureFailures(context: FlowContext): Promise<void> {
  const { app, t, captureScreen } = context;
  await app.openTab(t('tabs.parents'));
  await app.enterCode(DEMO_PARENT_CODE, t('code.submit'));
  await app.pressControl(getMenuLabel(t, 'settings.link'));
  app.isConfirming = false;
  await app.pressControl(t('reminder.label'), 'switch');
  await captureScreen('reminder-denied');
  app.isConfirming = true;
  await app.pressControl(new RegExp(`^${t('data.title')},`));
  await app.pickFile(t('import.title'), __filename);
  await captureScreen('invalid-file');

  await app.page.clock.setSystemTime('2027-02-10T08:00:00+01:00');
  await app.reloadApp();
  await app.openTab(t('tabs.parents'));
  await app.enterCode(DEMO_PARENT_CODE, t('code.submit'));
  await app.getControl(t('data.export')).scrollIntoViewIfNeeded();
  await captureScreen('backup-overdue');
  await app.page.evaluate('Storage.prototype.setItem = null');
  await app.pressControl(getMenuLabel(t, 'collections.members'));
  await app.pressControl(t('common.editItem', { title: 'Alex' }));
  await app.pressControl(t('members.delete'));
  await captureScreen('not-saved');

  await reloadWithValue(context, '/members', '[{');
  await captureScreen('no-members');
  await app.pressControl(t('common.dismiss'));
  await app.openTab(t('tabs.parents'));
  for (let attempt = 0; attempt < 5; attempt += 1) await app.enterCode('0000', t('code.submit'));
  await captureScreen('lockout');

  await reloadWithValue(context, '/goals', '[{"id":"incomplete","status":"active"}]');
  await captureScreen('recovery');
  await reloadWithValue(context, '/manifest', '{"formatVersion":2,"generationId":"next"}');
  await captureScreen('load-failure');
}
