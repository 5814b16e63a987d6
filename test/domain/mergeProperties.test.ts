import * as fc from 'fast-check';

import { TODAY } from '../builders';
import { divergedDevices, mergeThroughFile } from '../support/deviceSimulation';
import { getFigures } from '../support/figures';
import { buildBackupText, normalizeRecords, parseValidBackup } from '../support/records';

fc.configureGlobal({ seed: 2027, numRuns: 100 });

describe('merging', () => {
  it('is commutative', () => {
    fc.assert(
      fc.property(divergedDevices, ([first, second]) => {
        expect(normalizeRecords(mergeThroughFile(first, second))).toEqual(
          normalizeRecords(mergeThroughFile(second, first)),
        );
      }),
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(divergedDevices, ([first, second, third]) => {
        const leftGrouped = mergeThroughFile(mergeThroughFile(first, second), third);
        const rightGrouped = mergeThroughFile(first, mergeThroughFile(second, third));
        expect(normalizeRecords(leftGrouped)).toEqual(normalizeRecords(rightGrouped));
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(divergedDevices, ([first, second]) => {
        const merged = mergeThroughFile(first, second);
        expect(mergeThroughFile(merged, second)).toBe(merged);
      }),
    );
  });

  it('leaves three devices with equal records and balances after exchanges in any order', () => {
    const transfers = [
      [0, 1],
      [0, 2],
      [1, 0],
      [1, 2],
      [2, 0],
      [2, 1],
    ];
    const transferOrders = fc.shuffledSubarray(transfers, { minLength: transfers.length });
    fc.assert(
      fc.property(divergedDevices, transferOrders, ([...devices], orderedTransfers) => {
        for (const [sender, receiver] of orderedTransfers) {
          devices[receiver] = mergeThroughFile(devices[receiver], devices[sender]);
        }
        const [first, ...others] = devices.map((records) => [
          normalizeRecords(records),
          getFigures(records, TODAY).members,
        ]);
        expect(others).toEqual([first, first]);
      }),
    );
  });
});

it('preserves everything that commands create through export and import', () => {
  fc.assert(
    fc.property(divergedDevices, ([records]) => {
      expect(normalizeRecords(parseValidBackup(buildBackupText(records)))).toEqual(
        normalizeRecords(records),
      );
    }),
  );
});
