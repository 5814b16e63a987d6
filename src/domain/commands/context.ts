import { formatUtcTimestamp, type ZonedTime } from '../dates';

/** The impure inputs of a command. */
export interface CommandContext {
  now: ZonedTime;
  isParentMode: boolean;
  createId(): string;
}

export function createRevision(context: CommandContext): {
  id: string;
  updatedAt: string;
  deleted: boolean;
} {
  return {
    id: context.createId(),
    updatedAt: formatUtcTimestamp(context.now.epochMs),
    deleted: false,
  };
}
