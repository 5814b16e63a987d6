import * as domain from '../domain';
import type { Command } from './persistenceSlice';
import type { ToastMessage } from './toastSlice';
import type { SliceContext } from './types';

/** Completions and redemptions: creating them, deciding them, and the undo of each. */
export interface ActivitySlice {
  /** What the last action achieved, until its celebration ends. */
  milestone?: domain.Milestone;
  dismissMilestone(): void;
  /** `day` defaults to the local day at the moment of the call. */
  createCompletion(memberId: string, missionId: string, day?: string): void;
  decideCompletions(
    keys: readonly domain.CompletionKey[],
    status: domain.CompletionDecision,
  ): boolean;
  deleteCompletion(key: domain.CompletionKey): boolean;
  createExtraMission(memberId: string, fields: domain.ExtraMissionFields): boolean;
  createRedemption(memberId: string, wishId: string): void;
  decideRedemption(key: domain.RedemptionKey, status: domain.RedemptionDecision): boolean;
}

export function createActivitySlice({
  set,
  get,
  services: { crypto, feedback },
}: SliceContext): ActivitySlice {
  function detectMilestone(previousRecords: domain.FamilyRecords, memberId?: string): void {
    const milestone = domain.findMilestone(previousRecords, get().records, get().today, memberId);
    if (milestone) set({ milestone });
  }

  function runDecision(command: Command, message: ToastMessage): boolean {
    const previousRecords = get().records;
    if (!get().runParentCommand(command)) return false;
    feedback.playHaptic('selection');
    detectMilestone(previousRecords);
    // An edit back to pending would lose every merge, so the undo restores the old revisions.
    get().showToast(message, { revert: () => get().runParentCommand(() => previousRecords) });
    return true;
  }

  return {
    dismissMilestone: () => set({ milestone: undefined }),

    createCompletion(memberId, missionId, day) {
      const { records: previousRecords, runCommand, showToast } = get();
      const isCreated = runCommand((records, context) =>
        domain.createCompletion(records, context, {
          memberId,
          missionId,
          day: day ?? domain.getLocalDay(context.now),
        }),
      );
      if (!isCreated) return;

      const key = { memberId, missionId, day: day ?? get().today };
      const isPending = domain.findCompletion(get().records, key)?.status === 'pending';
      const title = domain.findById(get().records.missions, missionId)?.title ?? '';
      feedback.playHaptic('success');
      detectMilestone(previousRecords, memberId);
      showToast(
        { kind: isPending ? 'completionPending' : 'completionValidated', title },
        {
          revert: () =>
            runCommand((records, context) => domain.deleteCompletion(records, context, key)),
        },
      );
    },

    decideCompletions: (keys, status) =>
      runDecision(
        (records, context) => domain.decideCompletions(records, context, keys, status),
        status === 'validated'
          ? { kind: 'completionsValidated', count: keys.length }
          : { kind: 'completionRejected' },
      ),

    deleteCompletion: (key) =>
      runDecision((records, context) => domain.deleteCompletion(records, context, key), {
        kind: 'completionRemoved',
      }),

    createExtraMission(memberId, fields) {
      const previousRecords = get().records;
      if (!domain.canAddExtraMission(previousRecords)) {
        get().showToast({ kind: 'error', cause: 'extraMissionLimit' });
        return false;
      }
      const isCreated = get().runParentCommand((records, context) =>
        domain.createExtraMission(records, context, memberId, fields),
      );
      if (!isCreated) return false;
      detectMilestone(previousRecords);
      get().showToast({ kind: 'recordAdded', title: fields.title });
      return true;
    },

    createRedemption(memberId, wishId) {
      const { findActiveUndo, runCommand, showToast } = get();
      const actionKey = `${memberId}/${wishId}`;
      if (findActiveUndo()?.actionKey === actionKey) return;

      const key = { id: crypto.createId(), memberId };
      if (!runCommand((records, context) => domain.createRedemption(records, context, key, wishId)))
        return;

      const title = domain.findById(get().records.wishes, wishId)?.title ?? '';
      feedback.playHaptic('success');
      showToast(
        { kind: 'redemptionPending', title },
        {
          actionKey,
          revert: () =>
            runCommand((records, context) => domain.deleteRedemption(records, context, key)),
        },
      );
    },

    decideRedemption: (key, status) =>
      runDecision((records, context) => domain.decideRedemption(records, context, key, status), {
        kind: status === 'granted' ? 'redemptionGranted' : 'redemptionRejected',
      }),
  };
}
