import type { ParseKeys, TFunction } from 'i18next';
import path from 'node:path';

import { DEMO_PARENT_CODE } from '../dev/demoServices';
import type { PreviewPage } from './PreviewPage';

export interface FlowContext {
  app: PreviewPage;
  t: TFunction;
  captureScreen(name: string): Promise<void>;
}

const OTHER_DEVICE_BACKUP = path.join(__dirname, '..', 'test', 'fixtures', 'phone-b.json');

export function getMenuLabel(t: TFunction, titleKey: ParseKeys): string {
  return `${t('queue.manage')}: ${t(titleKey)}`;
}

/** Opens the screen behind `buttonName`, captures it, runs `onScreen` there, then goes back. */
async function visitScreen(
  { app, t, captureScreen }: FlowContext,
  buttonName: string | RegExp,
  screenName: string,
  onScreen?: () => Promise<void>,
): Promise<void> {
  await app.pressControl(buttonName);
  await captureScreen(screenName);
  await onScreen?.();
  await app.pressControl(t('common.back'));
}

export async function captureFirstLaunch(context: FlowContext): Promise<void> {
  const { app, t, captureScreen } = context;
  await captureScreen('welcome');
  await app.enterCode(DEMO_PARENT_CODE, t('code.submit'));
  await app.enterCode(DEMO_PARENT_CODE, t('code.submit'));
  await captureScreen('first-member');
  await app.enterText(t('forms.name'), 'Maximilian-Alexander Nathaniel');
  await app.pressControl(t('common.save'));
  await captureScreen('members-empty');
  await visitScreen(context, /^Maximilian/, 'today-empty', async () => {
    await visitScreen(context, t('calendar.link'), 'calendar-empty');
    await visitScreen(context, t('history.link'), 'history-empty');
  });
  await app.openTab(t('collections.wishes'));
  await captureScreen('wishes-empty');
  await app.openTab(t('collections.goals'));
  await captureScreen('goals-empty');
  await app.openTab(t('tabs.parents'));
  await captureScreen('parents-empty');
  await visitScreen(context, getMenuLabel(t, 'collections.folders'), 'folder-list-empty');
  await visitScreen(
    context,
    getMenuLabel(t, 'collections.missions'),
    'mission-list-empty',
    async () => {
      await app.pressControl(t('missions.new'));
      await app.pressControl(t('forms.changeEmoji', { emoji: '⭐' }));
      await app.pressControl(t('common.save'));
      await captureScreen('mission-editor-error');
      await app.enterText(
        t('forms.title'),
        'Put every single building block back in its box before bed!!',
      );
      await app.pressControl(t('common.save'));
      await captureScreen('mission-list-long-title');
    },
  );
  await app.openTab(t('collections.members'));
  await app.pressControl(/^Maximilian/);
  await app.pressControl(/Put every single/);
  await captureScreen('celebration');
}

async function captureFamilyScreens(context: FlowContext): Promise<void> {
  const { app, t, captureScreen } = context;
  await captureScreen('members');
  await visitScreen(context, /^Léo,/, 'today', async () => {
    await visitScreen(context, t('calendar.link'), 'calendar', async () => {
      await app.pressControl(/ 14\b/);
      await captureScreen('day-sheet');
      await app.pressControl(t('common.close'));
    });
    await visitScreen(context, t('history.link'), 'history');
  });
  await visitScreen(context, t('review.title'), 'our-day');
  await app.openTab(t('collections.wishes'));
  await app.pressControl('Mia', 'radio');
  await captureScreen('wishes');
  await app.openTab(t('collections.goals'));
  await captureScreen('goals');
}

async function captureEditors(context: FlowContext): Promise<void> {
  const { app, t, captureScreen } = context;
  const visitEditor = (title: string, screenName: string): Promise<void> =>
    visitScreen(context, t('common.editItem', { title }), screenName);

  await visitScreen(context, getMenuLabel(t, 'collections.missions'), 'mission-list', async () => {
    await visitEditor('Feed the cat', 'mission-editor');
    await visitScreen(context, t('templates.title'), 'ideas');
  });
  await visitScreen(context, getMenuLabel(t, 'collections.wishes'), 'wish-list', () =>
    visitEditor('Ice cream', 'wish-editor'),
  );
  await visitScreen(context, getMenuLabel(t, 'collections.folders'), 'folder-list', () =>
    visitEditor('Morning', 'folder-editor'),
  );
  await visitScreen(context, getMenuLabel(t, 'collections.members'), 'member-list', () =>
    visitEditor('Mia', 'member-editor'),
  );
  await app.openTab(t('collections.goals'));
  await visitScreen(context, /^Day at the zoo/, 'goal-editor');
  await app.openTab(t('collections.members'));
  await app.pressControl(/^Léo,/);
  await app.pressControl(
    t('corrections.toggleLabel', { title: 'Brush teeth', status: t('status.validated') }),
  );
  await captureScreen('corrections');
  await visitScreen(context, t('extraMission.title'), 'extra-mission');
  await app.pressControl(t('common.back'));
}

async function captureSettings(context: FlowContext): Promise<void> {
  const { app, t, captureScreen } = context;
  await visitScreen(context, getMenuLabel(t, 'settings.link'), 'settings', async () => {
    await visitScreen(context, t('code.change'), 'change-code');
    await visitScreen(context, new RegExp(`^${t('data.title')},`), 'data', async () => {
      await app.pickFile(t('import.title'), OTHER_DEVICE_BACKUP);
      await captureScreen('import');
      await visitScreen(context, t('import.replace'), 'replace');
      await app.pressControl(t('import.merge'));
      await captureScreen('data-after-merge');
    });
  });
}

export async function captureDemoFamily(context: FlowContext): Promise<void> {
  const { app, t, captureScreen } = context;
  await captureFamilyScreens(context);
  await app.openTab(t('tabs.parents'));
  await captureScreen('code-pad');
  await visitScreen(context, t('reset.title'), 'forgot-code');
  await app.enterCode(DEMO_PARENT_CODE, t('code.submit'));
  await captureScreen('parents');
  await captureEditors(context);
  await app.openTab(t('tabs.parents'));
  await captureSettings(context);
}
