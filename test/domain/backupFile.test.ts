import * as fc from 'fast-check';

import {
  countRecords,
  flattenRecords,
  getBalance,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '../../src/domain';
import { buildCompletion } from '../builders';
import { buildFamily, homework, leo } from '../sampleFamily';
import {
  buildBackupText,
  normalizeRecords,
  parseValidBackup,
  readFixture,
} from '../support/records';

const cleanText = readFixture('phone-a.json');

function editFile(edit: (file: any) => void): string {
  const file = JSON.parse(cleanText);
  edit(file);
  return JSON.stringify(file);
}

function mapObjects(transform: (object: object) => object): string {
  return JSON.stringify(JSON.parse(cleanText), (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? transform(value) : value,
  );
}

describe('parseBackup accepts', () => {
  it.each([
    ['a byte order mark', `\uFEFF${cleanText}`],
    ['CRLF line ends', cleanText.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(cleanText), null, '\t')],
    [
      'another key order',
      mapObjects((object) => Object.fromEntries(Object.entries(object).reverse())),
    ],
    ['unknown keys', mapObjects((object) => ({ ...object, note: 'x', parentCodeHash: 'y' }))],
    [
      'null for optional fields',
      mapObjects((object) => ({ folderId: null, decidedAt: null, doneAt: null, ...object })),
    ],
    ['upper-case ids', cleanText.replace(/"[\da-f-]{36}"/g, (id) => id.toUpperCase())],
  ])('%s, with the same result as a clean file', (_description, text) => {
    expect(text).not.toBe(cleanText);
    expect(normalizeRecords(parseValidBackup(text))).toEqual(
      normalizeRecords(parseValidBackup(cleanText)),
    );
  });

  it.each(['2027-01-21T18:42:00+05:45', '2027-01-21T18:42:00.123-08:00', '2027-01-21T18:42:00Z'])(
    'the timestamp %s, and keeps it as written',
    (updatedAt) => {
      const records = parseValidBackup(editFile((file) => (file.members[0].updatedAt = updatedAt)));
      expect(records.members[0].updatedAt).toBe(updatedAt);
    },
  );

  it('two records with one id, and keeps the later one', () => {
    const renamed = { ...leo, name: 'Léon', updatedAt: '2027-01-05T00:00:00Z' };
    expect(
      parseValidBackup(buildBackupText(buildFamily({ members: [renamed, leo] }))).members,
    ).toEqual([renamed]);
  });

  it('a completion of a missing mission, and pays it', () => {
    const text = buildBackupText(
      buildFamily({ missions: [], completions: [buildCompletion(leo, homework)] }),
    );
    expect(getBalance(parseValidBackup(text), leo.id)).toBe(10);
  });

  it('29 February of a leap year', () => {
    const records = parseValidBackup(editFile((file) => (file.completions[0].day = '2024-02-29')));
    expect(flattenRecords(records).completions[0].day).toBe('2024-02-29');
  });

  it('a file with no records', () => {
    expect(countRecords(parseValidBackup(readFixture('empty.json')))).toBe(0);
  });
});

describe('parseBackup rejects', () => {
  it.each([
    ['a file of 0 bytes', '', 'emptyFile'],
    ['a truncated file', cleanText.slice(0, 900), 'invalidJson'],
    ['text that is not JSON', '%PDF-1.7', 'wrongFormat'],
    ['other JSON', '{"name":"package"}', 'wrongFormat'],
    ['JSON null', 'null', 'wrongFormat'],
    ['version 2', editFile((file) => (file.version = 2)), 'newerVersion'],
    ['version 0', editFile((file) => (file.version = 0)), 'invalidField'],
    ['a missing collection', editFile((file) => delete file.goals), 'invalidField'],
  ])('%s', (_description, text, code) => {
    expect(parseBackup(text)).toMatchObject({ success: false, error: { code } });
  });

  it.each([
    ['completions', 'day', '2027-02-30'],
    ['completions', 'createdAt', '2027-02-30T10:00:00Z'],
    ['completions', 'updatedAt', '2027-01-21T10:00:00'],
    ['completions', 'updatedAt', '2027-01-21 10:00:00Z'],
    ['completions', 'points', 2.5],
    ['completions', 'status', 'granted'],
    ['completions', 'memberId', '__proto__'],
    ['members', 'color', '#fff'],
    ['members', 'name', ''],
    ['missions', 'weekdays', [0]],
    ['wishes', 'cost', 10_001],
    ['goals', 'target', '100'],
  ])('%s.%s of %j, and names the field', (collectionName, fieldName, value) => {
    expect(parseBackup(editFile((file) => (file[collectionName][0][fieldName] = value)))).toEqual({
      success: false,
      error: { code: 'invalidRecord', collectionName, recordIndex: 0, fieldName },
    });
  });

  it('text above the size limit', () => {
    expect(parseBackup(' '.repeat(MAX_BACKUP_BYTES + 1))).toEqual({
      success: false,
      error: { code: 'tooLarge' },
    });
  });
});

describe('parseBackup never throws', () => {
  const offsets = fc.nat(cleanText.trimEnd().length - 1);
  const parameters = { seed: 4, numRuns: 400 };

  it('on a truncated file', () => {
    fc.assert(
      fc.property(offsets, (length) =>
        expect(parseBackup(cleanText.slice(0, length)).success).toBe(false),
      ),
      parameters,
    );
  });

  it('on a file with replaced characters', () => {
    fc.assert(
      fc.property(offsets, fc.string({ unit: 'binary', maxLength: 4 }), (offset, replacement) => {
        const text = cleanText.slice(0, offset) + replacement + cleanText.slice(offset + 1);
        expect(() => parseBackup(text)).not.toThrow();
      }),
      parameters,
    );
  });

  it('on a file with one value replaced by arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.nat(250), fc.jsonValue(), (valueIndex, replacement) => {
        let index = 0;
        const text = JSON.stringify(JSON.parse(cleanText), (_key, value) =>
          index++ === valueIndex ? replacement : value,
        );
        expect(() => parseBackup(text)).not.toThrow();
      }),
      parameters,
    );
  });
});
