import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../contexts/StoreContext';
import type { FlatCollectionName, RecordTypes } from '../../domain';
import { BackHeader } from '../layout/Header';
import { FormScreen, type FormScreenProps } from './FormScreen';

type Titled = { name: string } | { title: string };

interface RecordEditorProps<Input, Output> extends Pick<
  FormScreenProps<Input, Output>,
  'schema' | 'defaultValues' | 'children'
> {
  collectionName: FlatCollectionName;
  /** Undefined when the form creates a record. */
  record?: RecordTypes[FlatCollectionName];
  onSave(fields: Output, id?: string): boolean;
}

function getTitle(value: Titled): string {
  return 'name' in value ? value.name : value.title;
}

/** The form that creates, edits and deletes a record of `collectionName`. */
export function RecordEditor<Input extends FieldValues, Output extends Titled>({
  collectionName,
  record,
  onSave,
  ...formProps
}: RecordEditorProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { deleteRecord, showToast } = useActions();
  const deletion = record && {
    buttonTitle: t(`${collectionName}.delete`),
    title: t('forms.deleteTitle', { title: getTitle(record) }),
    message: t(`${collectionName}.deleteMessage`),
    onDelete: () => deleteRecord(collectionName, record.id),
  };

  function saveRecord(fields: Output, isDirty: boolean): boolean {
    // An untouched form must not undo an import that happened while it was open.
    if (record) return !isDirty || onSave(fields, record.id);
    if (!onSave(fields)) return false;
    showToast({ kind: 'recordAdded', title: getTitle(fields) });
    return true;
  }

  return (
    <FormScreen<Input, Output>
      header={<BackHeader title={t(`${collectionName}.${record ? 'edit' : 'new'}`)} />}
      onSave={saveRecord}
      deletion={deletion}
      {...formProps}
    />
  );
}
