import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { wishEmojis } from '../../components/forms/emojiSets';
import { EmojiTextField } from '../../components/forms/EmojiTextField';
import { FolderField } from '../../components/forms/FolderField';
import { NumberField } from '../../components/forms/NumberField';
import { RecordEditor } from '../../components/forms/RecordEditor';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import { COST_RANGE, findById, type WishFields, wishFormSchema } from '../../domain';
import type { ScreenProps } from '../../navigation/types';

const NEW_WISH: WishFields = { title: '', emoji: wishEmojis[0], cost: 30, folderId: undefined };

export function WishEditorScreen({ route }: ScreenProps<'WishEditor'>): ReactNode {
  const { t } = useTranslation();
  const { saveWish } = useActions();
  const wish = findById(useRecords().wishes, route.params.id);
  const { title, emoji, cost, folderId = null } = wish ?? NEW_WISH;

  return (
    <RecordEditor
      collectionName="wishes"
      record={wish}
      schema={wishFormSchema}
      defaultValues={{ title, emoji, cost: String(cost), folderId }}
      onSave={saveWish}
    >
      <EmojiTextField name="title" placeholder={t('wishes.titlePlaceholder')} emojis={wishEmojis} />
      <NumberField name="cost" range={COST_RANGE} step={5} />
      <FolderField kind="wish" />
    </RecordEditor>
  );
}
