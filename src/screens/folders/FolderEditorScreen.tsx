import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordEditor } from '../../components/forms/RecordEditor';
import { TextField } from '../../components/forms/TextField';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import { findById, folderFormSchema } from '../../domain';
import type { ScreenProps } from '../../navigation/types';

export function FolderEditorScreen({ route }: ScreenProps<'FolderEditor'>): ReactNode {
  const { id, kind } = route.params;
  const { t } = useTranslation();
  const { saveFolder } = useActions();
  const folder = findById(useRecords().folders, id);
  return (
    <RecordEditor
      collectionName="folders"
      record={folder}
      schema={folderFormSchema}
      defaultValues={{ name: folder?.name ?? '', kind }}
      onSave={saveFolder}
    >
      <TextField name="name" placeholder={t(`folders.namePlaceholders.${kind}`)} />
    </RecordEditor>
  );
}
