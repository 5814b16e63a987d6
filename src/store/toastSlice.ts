import type { BackupError } from '../domain';
import { createDeadline, type Deadline, getRemainingMs } from './time';
import type { SliceContext } from './types';

const TOAST_DURATION_MS = 5000;
// Errors have a second line to read.
const ERROR_TOAST_DURATION_MS = 8000;

export type ToastMessage =
  | {
      kind: 'completionPending' | 'completionValidated' | 'redemptionPending' | 'recordAdded';
      title: string;
    }
  | { kind: 'completionsValidated' | 'templatesAdded'; count: number }
  | {
      kind:
        | 'completionRejected'
        | 'completionRemoved'
        | 'redemptionGranted'
        | 'redemptionRejected'
        | 'codeChanged'
        | 'merged'
        | 'nothingToMerge'
        | 'replaced'
        | 'importUndone'
        | 'reminderDisabled';
    }
  | {
      kind: 'error';
      cause:
        | 'readFailed'
        | 'corruptData'
        | 'exportFailed'
        | 'writeFailed'
        | 'resetFailed'
        | 'reminderFailed'
        | 'extraMissionLimit';
    }
  | { kind: 'invalidBackup'; cause: BackupError };

interface UndoAction {
  /** Identifies the action, for callers that ignore a repeat while its toast shows. */
  actionKey?: string;
  revert(): void;
}

export interface Toast {
  message: ToastMessage;
  expiresAt: Deadline;
  undo?: UndoAction;
}

export interface ToastSlice {
  toast?: Toast;
  showToast(message: ToastMessage, undo?: UndoAction): void;
  dismissToast(): void;
  dismissExpiredToast(): void;
  /** Checks the deadline itself, because timers pause in the background. */
  findActiveUndo(): UndoAction | undefined;
  undoLastAction(): void;
}

export function createToastSlice({ set, get, services: { clock } }: SliceContext): ToastSlice {
  return {
    showToast(message, undo) {
      const durationMs = 'cause' in message ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
      set({ toast: { message, undo, expiresAt: createDeadline(clock, durationMs) } });
    },
    dismissToast: () => set({ toast: undefined }),
    dismissExpiredToast() {
      const { toast, dismissToast } = get();
      if (toast && getRemainingMs(clock, toast.expiresAt) === 0) dismissToast();
    },
    findActiveUndo() {
      get().dismissExpiredToast();
      return get().toast?.undo;
    },
    undoLastAction() {
      const undo = get().findActiveUndo();
      get().dismissToast();
      undo?.revert();
    },
  };
}
