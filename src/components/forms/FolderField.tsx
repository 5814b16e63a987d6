import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../contexts/RecordsContext';
import { findById, type Folder, getFolders } from '../../domain';
import { useOnChange } from '../../hooks/useOnChange';
import { Chip, ChipGroup } from '../Chip';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function FolderField({ kind }: { kind: Folder['kind'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folders = getFolders(useRecords(), kind);
  const { value, setValue } = useFormField<string | null>('folderId');
  const selectedFolder = findById(folders, value ?? undefined);

  // Selects a folder that was created from this field. A new folder sorts last.
  useOnChange(folders.length, (previousLength) => {
    if (folders.length > previousLength) setValue(folders.at(-1)?.id ?? null);
  });

  return (
    <Field label={t('forms.folder')}>
      <ChipGroup>
        {[undefined, ...folders].map((folder) => (
          <Chip
            key={folder?.id ?? ''}
            role="radio"
            title={folder?.name ?? t('forms.noFolder')}
            isSelected={folder === selectedFolder}
            onPress={() => setValue(folder?.id ?? null)}
          />
        ))}
        <Chip
          role="button"
          icon={Plus}
          title={t('folders.new')}
          onPress={() => navigation.navigate('FolderEditor', { kind })}
        />
      </ChipGroup>
    </Field>
  );
}
