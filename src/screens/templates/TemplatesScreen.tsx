import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FolderSections } from '../../components/FolderSections';
import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import { groupByKey, isTemplatePresent, toggleItem } from '../../domain';
import type { ScreenProps } from '../../navigation/types';
import { TemplateRow } from './components/TemplateRow';
import { localizeTemplates } from './localizeTemplates';

export function TemplatesScreen({ navigation, route }: ScreenProps<'Templates'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { addTemplates, showToast } = useActions();
  const records = useRecords();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const templates = useMemo(() => localizeTemplates(t, kind), [t, kind]);
  const groups = [...groupByKey(templates, ({ folder }) => folder.id).values()].map((items) => ({
    folder: items[0].folder,
    items,
  }));
  const selection = templates.filter(
    (template) => selectedIds.includes(template.id) && !isTemplatePresent(records, template),
  );
  const count = selection.length;

  function addSelection(): void {
    if (!addTemplates(selection)) return;
    showToast({ kind: 'templatesAdded', count });
    navigation.goBack();
  }

  const addButton = (
    <Button
      title={count > 0 ? t('templates.add', { count }) : t('templates.prompt')}
      isDisabled={count === 0}
      onPress={addSelection}
    />
  );

  return (
    <ScrollScreen header={<BackHeader title={t('templates.title')} />} footer={addButton}>
      <Button
        isCompact
        variant="tinted"
        icon={Pencil}
        title={t('templates.createCustom')}
        onPress={() => navigation.navigate(kind === 'mission' ? 'MissionEditor' : 'WishEditor', {})}
      />
      <FolderSections
        groups={groups}
        renderItems={(items) =>
          items.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              isPresent={isTemplatePresent(records, template)}
              isSelected={selection.includes(template)}
              onToggle={() => setSelectedIds((ids) => toggleItem(ids, template.id))}
            />
          ))
        }
      />
    </ScrollScreen>
  );
}
