import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { missionEmojis } from '../../components/forms/emojiSets';
import { EmojiTextField } from '../../components/forms/EmojiTextField';
import { FolderField } from '../../components/forms/FolderField';
import { NumberField } from '../../components/forms/NumberField';
import { RecordEditor } from '../../components/forms/RecordEditor';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import {
  findById,
  ISO_WEEKDAYS,
  type MissionFields,
  missionFormSchema,
  POINTS_RANGE,
} from '../../domain';
import type { ScreenProps } from '../../navigation/types';
import { AudienceFields } from './components/AudienceFields';
import { WeekdayField } from './components/WeekdayField';

const NEW_MISSION: MissionFields = {
  title: '',
  emoji: missionEmojis[0],
  points: 5,
  audience: 'children',
  memberIds: [],
  weekdays: ISO_WEEKDAYS,
  folderId: undefined,
};

export function MissionEditorScreen({ route }: ScreenProps<'MissionEditor'>): ReactNode {
  const { t } = useTranslation();
  const { saveMission } = useActions();
  const mission = findById(useRecords().missions, route.params.id);
  const fields = mission ?? NEW_MISSION;

  return (
    <RecordEditor
      collectionName="missions"
      record={mission}
      schema={missionFormSchema}
      defaultValues={{
        ...fields,
        points: String(fields.points),
        folderId: fields.folderId ?? null,
      }}
      onSave={saveMission}
    >
      <EmojiTextField
        name="title"
        placeholder={t('missions.titlePlaceholder')}
        emojis={missionEmojis}
      />
      <NumberField name="points" range={POINTS_RANGE} step={1} />
      <AudienceFields />
      <WeekdayField />
      <FolderField kind="mission" />
    </RecordEditor>
  );
}
