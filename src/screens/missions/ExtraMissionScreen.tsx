import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { missionEmojis } from '../../components/forms/emojiSets';
import { EmojiTextField } from '../../components/forms/EmojiTextField';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { BackHeader } from '../../components/layout/Header';
import { MissingMemberScreen } from '../../components/MissingMemberScreen';
import { useActions } from '../../contexts/StoreContext';
import { extraMissionFormSchema, POINTS_RANGE } from '../../domain';
import { useMember } from '../../hooks/storeSelectors';
import type { ScreenProps } from '../../navigation/types';

export function ExtraMissionScreen({ route }: ScreenProps<'ExtraMission'>): ReactNode {
  const { t } = useTranslation();
  const { createExtraMission } = useActions();
  const member = useMember(route.params.memberId);
  if (!member) return <MissingMemberScreen />;

  return (
    <FormScreen
      header={<BackHeader title={t('extraMission.title')} />}
      schema={extraMissionFormSchema}
      defaultValues={{ title: '', emoji: missionEmojis[0], points: '5' }}
      onSave={(fields) => createExtraMission(member.id, fields)}
    >
      <AppText color="secondaryText">{t('extraMission.message', { name: member.name })}</AppText>
      <EmojiTextField
        name="title"
        placeholder={t('extraMission.titlePlaceholder')}
        emojis={missionEmojis}
      />
      <NumberField name="points" range={POINTS_RANGE} step={1} />
    </FormScreen>
  );
}
