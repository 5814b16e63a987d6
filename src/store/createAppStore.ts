import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../services/types';
import { Repository } from '../storage/Repository';
import { createActivitySlice } from './activitySlice';
import { createBackupSlice } from './backupSlice';
import { createEditorSlice } from './editorSlice';
import { createLaunchSlice } from './launchSlice';
import { createParentModeSlice } from './parentModeSlice';
import { createPersistenceSlice } from './persistenceSlice';
import { createReminderSlice } from './reminderSlice';
import { createReplacementSlice } from './replacementSlice';
import { createSelectionSlice } from './selectionSlice';
import { createToastSlice } from './toastSlice';
import type { AppState, AppStore } from './types';

export function createAppStore(services: AppServices): AppStore {
  const repository = new Repository(services.storage, () => services.crypto.createId());
  return createStore<AppState>()((set, get) => {
    const context = { set, get, services, repository };
    return {
      ...createActivitySlice(context),
      ...createBackupSlice(context),
      ...createEditorSlice(context),
      ...createLaunchSlice(context),
      ...createParentModeSlice(context),
      ...createPersistenceSlice(context),
      ...createReminderSlice(context),
      ...createReplacementSlice(context),
      ...createSelectionSlice(context),
      ...createToastSlice(context),
    };
  });
}
