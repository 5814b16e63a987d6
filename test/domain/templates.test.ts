import {
  addTemplates,
  deleteRecord,
  EMPTY_RECORDS,
  getMissionGroups,
  mergeRecords,
} from '../../src/domain';
import { createI18n } from '../../src/i18n/createI18n';
import { localizeTemplates } from '../../src/screens/templates/localizeTemplates';
import { buildFolder, buildRecords } from '../builders';
import {
  buildBackupText,
  buildContext,
  normalizeRecords,
  parseValidBackup,
} from '../support/records';

const context = buildContext();

function addFirstTemplate(records = EMPTY_RECORDS, languageTag = 'en') {
  return addTemplates(
    records,
    context,
    localizeTemplates(createI18n(languageTag).t, 'mission').slice(0, 1),
  );
}

describe('addTemplates', () => {
  it('merges to one mission and one folder when two devices add the same template', () => {
    const { records } = mergeRecords(addFirstTemplate(), addFirstTemplate(EMPTY_RECORDS, 'fr'));
    expect([records.missions.length, records.folders.length]).toEqual([1, 1]);
  });

  it('reuses a folder that has the same name', () => {
    const folder = buildFolder({ name: 'morning' });
    expect(addFirstTemplate(buildRecords({ folders: [folder] }))).toMatchObject({
      folders: [folder],
      missions: [{ folderId: folder.id }],
    });
  });

  it('restores a deleted template under its id', () => {
    const added = addFirstTemplate();
    const { id } = added.missions[0];
    const restored = addFirstTemplate(deleteRecord(added, context, 'missions', id));
    expect(getMissionGroups(restored)[0].items).toMatchObject([{ id, deleted: false }]);
  });

  it('leaves a renamed and deleted template as it is', () => {
    const renamed = { ...addFirstTemplate().missions[0], title: 'Wear retainer', deleted: true };
    expect(addFirstTemplate(buildRecords({ missions: [renamed] })).missions).toMatchObject([
      renamed,
      { title: 'Brush teeth' },
    ]);
  });

  it.each(['en', 'fr', 'es', 'de'])(
    'creates records that survive a backup in language %s',
    (languageTag) => {
      const { t } = createI18n(languageTag);
      const records = addTemplates(EMPTY_RECORDS, context, [
        ...localizeTemplates(t, 'mission'),
        ...localizeTemplates(t, 'wish'),
      ]);
      expect([records.missions.length, records.wishes.length]).toEqual([30, 12]);
      expect(normalizeRecords(parseValidBackup(buildBackupText(records)))).toEqual(
        normalizeRecords(records),
      );
    },
  );
});
