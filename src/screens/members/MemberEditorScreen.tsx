import type { ReactNode } from 'react';

import { getNewMemberValues, MemberFormFields } from '../../components/forms/MemberFormFields';
import { RecordEditor } from '../../components/forms/RecordEditor';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import { findById, getMembers, memberFormSchema } from '../../domain';
import type { ScreenProps } from '../../navigation/types';

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactNode {
  const { saveMember } = useActions();
  const records = useRecords();
  const member = findById(records.members, route.params.id);
  return (
    <RecordEditor
      collectionName="members"
      record={member}
      schema={memberFormSchema}
      defaultValues={member ?? getNewMemberValues(getMembers(records))}
      onSave={saveMember}
    >
      <MemberFormFields />
    </RecordEditor>
  );
}
