import type { TFunction } from 'i18next';

import {
  type Folder,
  type LocalizedTemplate,
  missionTemplates,
  templateFolderIds,
  wishTemplates,
} from '../../domain';

export function localizeTemplates(t: TFunction, kind: Folder['kind']): LocalizedTemplate[] {
  function localizeFolder(key: keyof typeof templateFolderIds): LocalizedTemplate['folder'] {
    return { id: templateFolderIds[key], name: t(`templateFolders.${key}`) };
  }

  if (kind === 'wish') {
    return wishTemplates.map(({ id, key, folderKey, ...fields }) => ({
      id,
      kind,
      folder: localizeFolder(folderKey),
      fields: { ...fields, title: t(`wishTemplates.${key}`) },
    }));
  }
  return missionTemplates.map(({ id, key, folderKey, weekdays, ...fields }) => ({
    id,
    kind,
    folder: localizeFolder(folderKey),
    fields: {
      ...fields,
      title: t(`missionTemplates.${key}`),
      memberIds: [],
      weekdays: [...weekdays],
    },
  }));
}
