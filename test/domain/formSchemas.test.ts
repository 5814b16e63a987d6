import * as v from 'valibot';

import { memberEmojis, missionEmojis, wishEmojis } from '../../src/components/forms/emojiSets';
import {
  goalFormSchema,
  missionFormSchema,
  missionTemplates,
  wishTemplates,
} from '../../src/domain';

const validMission = {
  title: 'Homework',
  emoji: '📚',
  points: '10',
  audience: 'children',
  memberIds: [],
  weekdays: [1],
  folderId: null,
};

function getMissionErrors(overrides: object) {
  return (
    v
      .safeParse(missionFormSchema, { ...validMission, ...overrides })
      .issues?.map(({ message }) => message) ?? []
  );
}

describe('missionFormSchema', () => {
  it.each([
    [{ title: '   ' }, 'required'],
    [{ title: 'x'.repeat(61) }, 'tooLong'],
    [{ points: '' }, 'outOfRange'],
    [{ points: '0' }, 'outOfRange'],
    [{ points: '101' }, 'outOfRange'],
    [{ points: '2.5' }, 'outOfRange'],
    [{ points: '2,5' }, 'outOfRange'],
    [{ points: '1e1' }, 'outOfRange'],
    [{ emoji: 'a' }, 'notEmoji'],
    [{ emoji: '📚📚' }, 'notEmoji'],
    [{ weekdays: [] }, 'noWeekday'],
    [{ audience: 'members' }, 'noMember'],
  ])('rejects %j with %s', (overrides, expectedCode) => {
    expect(getMissionErrors(overrides)).toEqual([expectedCode]);
  });

  it('counts the length of a title in code points', () => {
    expect(getMissionErrors({ title: '🦊'.repeat(60) })).toEqual([]);
  });

  it.each(['👨‍👩‍👧', '👍🏽', '🇫🇷', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🦊 '])('accepts the emoji %s', (emoji) => {
    expect(getMissionErrors({ emoji })).toEqual([]);
  });

  it('accepts every emoji that the app offers', () => {
    const templateEmojis = [...missionTemplates, ...wishTemplates].map(({ emoji }) => emoji);
    const emojis = [...memberEmojis, ...missionEmojis, ...wishEmojis, ...templateEmojis];
    expect(emojis.filter((emoji) => getMissionErrors({ emoji }).length > 0)).toEqual([]);
  });
});

describe('goalFormSchema', () => {
  it.each(['1500', ' 1500 ', '1,500', '1.500', '1 500', '01500'])(
    'reads the target %j as 1500',
    (target) => {
      expect(v.parse(goalFormSchema, { title: 'Zoo', type: 'family', target }).target).toBe(1500);
    },
  );
});
