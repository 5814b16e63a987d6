export * from './backup/file';
export * from './backup/merge';
export * from './backup/overdue';
export * from './backup/preview';
export { deleteRecord } from './commands/collections';
export * from './commands/completions';
export type { CommandContext } from './commands/context';
export * from './commands/editors';
export * from './commands/redemptions';
export * from './commands/reordering';
export * from './commands/templates';
export * from './dates';
export {
  COST_RANGE,
  NAME_LENGTH,
  POINTS_RANGE,
  type Range,
  TARGET_RANGE,
  TITLE_LENGTH,
  type ValidationCode,
} from './fields';
export * from './formSchemas';
export * from './queries/balances';
export * from './queries/calendar';
export * from './queries/dayMissions';
export * from './queries/goals';
export * from './queries/history';
export * from './queries/lookups';
export * from './queries/milestones';
export * from './queries/overviews';
export * from './queries/pendingItems';
export * from './queries/streaks';
export * from './records';
export type { Revision } from './revisions';
export type { Completion, Folder, Goal, Member, Mission, Redemption, Wish } from './schemas';
export * from './settings';
export * from './templates';
export { groupByKey, toggleItem } from './utils';
