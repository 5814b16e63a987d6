import {
  createRedemption,
  getBalance,
  getPendingCount,
  getPendingSections,
} from '../../src/domain';
import { buildCompletion, buildRedemption } from '../builders';
import { buildEarlierPoints, buildFamily, homework, iceCream, leo } from '../sampleFamily';
import { buildContext } from '../support/records';

describe('getBalance', () => {
  it.each([
    ['pending', 10],
    ['granted', 10],
    ['rejected', 40],
  ] as const)('with 40 points and a %s redemption of 30 is %d', (status, expectedBalance) => {
    const records = buildFamily({
      completions: [buildEarlierPoints(40)],
      redemptions: [buildRedemption(leo, iceCream, { status })],
    });
    expect(getBalance(records, leo.id)).toBe(expectedBalance);
  });
});

describe('createRedemption', () => {
  const context = buildContext({ isParentMode: true });
  const key = { id: context.createId(), memberId: leo.id };

  it('is pending in parent mode too', () => {
    const records = buildFamily({ completions: [buildEarlierPoints(30)] });
    expect(getPendingCount(createRedemption(records, context, key, iceCream.id))).toBe(1);
  });

  it('refuses a balance one point below the cost', () => {
    const records = buildFamily({ completions: [buildEarlierPoints(29)] });
    expect(createRedemption(records, context, key, iceCream.id)).toBe(records);
  });
});

describe('getPendingSections', () => {
  it('covers the oldest redemption first', () => {
    const records = buildFamily({
      completions: [buildEarlierPoints(40)],
      redemptions: [
        buildRedemption(leo, iceCream),
        buildRedemption(leo, iceCream, { createdAt: '2027-01-20T09:00:00Z', cost: 25 }),
      ],
    });
    expect(getPendingSections(records)[0]?.items).toMatchObject([
      { record: { cost: 25 }, missingPointCount: 0 },
      { record: { cost: 30 }, missingPointCount: 15 },
    ]);
  });

  it('omits the items of a deleted member', () => {
    const records = buildFamily({
      members: [{ ...leo, deleted: true }],
      completions: [buildCompletion(leo, homework, { status: 'pending' })],
      redemptions: [buildRedemption(leo, iceCream)],
    });
    expect(getPendingSections(records)).toEqual([]);
  });
});
