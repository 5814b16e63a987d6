import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../services/types';
import type { Repository } from '../storage/Repository';
import type { ActivitySlice } from './activitySlice';
import type { BackupSlice } from './backupSlice';
import type { EditorSlice } from './editorSlice';
import type { LaunchSlice } from './launchSlice';
import type { ParentModeSlice } from './parentModeSlice';
import type { PersistenceSlice } from './persistenceSlice';
import type { ReminderSlice } from './reminderSlice';
import type { ReplacementSlice } from './replacementSlice';
import type { SelectionSlice } from './selectionSlice';
import type { ToastSlice } from './toastSlice';

export type AppState = ActivitySlice &
  BackupSlice &
  EditorSlice &
  LaunchSlice &
  ParentModeSlice &
  PersistenceSlice &
  ReminderSlice &
  ReplacementSlice &
  SelectionSlice &
  ToastSlice;

/** The functions of `AppState`. */
export type AppActions = {
  [
    Key in keyof AppState as AppState[Key] extends (...args: never[]) => unknown ? Key : never
  ]: AppState[Key];
};

export type AppStore = StoreApi<AppState>;

export interface SliceContext {
  set: AppStore['setState'];
  get: AppStore['getState'];
  services: AppServices;
  repository: Repository;
}
