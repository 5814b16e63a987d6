import {
  type Completion,
  type FamilyRecords,
  type Folder,
  type FolderFields,
  type Goal,
  type GoalFields,
  ISO_WEEKDAYS,
  type Member,
  type MemberFields,
  type Mission,
  partitionRecords,
  type RecordTypes,
  type Redemption,
  type Revision,
  type Wish,
  type WishFields,
} from '../src/domain';

type MutableArrays = { [Name in keyof RecordTypes]: RecordTypes[Name][] };

/** Accumulates sample records. The same `seed` gives the same ids and random numbers. */
export class FamilyBuilder {
  private readonly arrays: MutableArrays = {
    members: [],
    folders: [],
    missions: [],
    completions: [],
    wishes: [],
    redemptions: [],
    goals: [],
  };
  private lastSortIndex = 0;

  constructor(
    private seed: number,
    private readonly firstDay: string,
  ) {}

  /** Returns a number in [0, 1) from the MINSTD generator. */
  getRandomNumber(): number {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return this.seed / 2_147_483_647;
  }

  buildRecords(): FamilyRecords {
    // Queries cache by array identity, and these arrays are still being appended to.
    const copies = Object.entries(this.arrays).map(([name, array]) => [name, [...array]]);
    return partitionRecords(Object.fromEntries(copies));
  }

  addMember(fields: MemberFields): Member {
    const base = this.createSortable();
    return this.appendRecord('members', { ...base, ...fields, createdAt: base.updatedAt });
  }

  addFolder(fields: FolderFields): Folder {
    return this.appendRecord('folders', { ...this.createSortable(), ...fields });
  }

  addMission(fields: Pick<Mission, 'title' | 'emoji' | 'points'> & Partial<Mission>): Mission {
    return this.appendRecord('missions', {
      ...this.createSortable(),
      audience: 'children',
      memberIds: [],
      weekdays: ISO_WEEKDAYS,
      ...fields,
    });
  }

  addWish(fields: WishFields): Wish {
    return this.appendRecord('wishes', { ...this.createSortable(), ...fields });
  }

  addGoal(fields: GoalFields, firstDay: string, lastDay?: string): Goal {
    return this.appendRecord('goals', {
      ...this.createRevision(lastDay ?? firstDay),
      ...fields,
      status: lastDay ? 'done' : 'active',
      startedAt: `${firstDay}T08:00:00.000+00:00`,
      doneAt: lastDay && `${lastDay}T20:00:00.000+00:00`,
    });
  }

  addCompletion(member: Member, mission: Mission, day: string, status: Completion['status']): void {
    const revision = this.createRevision(day);
    this.appendRecord('completions', {
      ...revision,
      missionId: mission.id,
      memberId: member.id,
      day,
      points: mission.points,
      status,
      createdAt: revision.updatedAt,
      decidedAt: status === 'pending' ? undefined : revision.updatedAt,
    });
  }

  addRedemption(member: Member, wish: Wish, day: string, status: Redemption['status']): void {
    const revision = this.createRevision(day);
    this.appendRecord('redemptions', {
      ...revision,
      wishId: wish.id,
      memberId: member.id,
      cost: wish.cost,
      status,
      createdAt: revision.updatedAt,
    });
  }

  private appendRecord<Name extends keyof RecordTypes>(
    name: Name,
    record: RecordTypes[Name],
  ): RecordTypes[Name] {
    this.arrays[name].push(record);
    return record;
  }

  private createRevision(day: string): Omit<Revision, 'status'> {
    const id = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(this.getRandomNumber() * 16).toString(16),
    );
    const epochMs = Date.parse(day) + Math.floor(this.getRandomNumber() * 6 * 3_600_000);
    return { id, updatedAt: new Date(epochMs).toISOString(), deleted: false };
  }

  private createSortable(): Omit<Revision, 'status'> & { sortIndex: number } {
    this.lastSortIndex += 1024;
    return { ...this.createRevision(this.firstDay), sortIndex: this.lastSortIndex };
  }
}
