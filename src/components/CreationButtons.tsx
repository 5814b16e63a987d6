import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../domain';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

/** The two ways to add a mission or a wish: from the templates, or in its editor. */
export function CreationButtons({ kind }: { kind: Folder['kind'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMission = kind === 'mission';
  return (
    <ButtonRow>
      <Button
        variant="tinted"
        icon={Lightbulb}
        title={t('templates.title')}
        onPress={() => navigation.navigate('Templates', { kind })}
      />
      <Button
        icon={Plus}
        title={t(isMission ? 'missions.new' : 'wishes.new')}
        onPress={() => navigation.navigate(isMission ? 'MissionEditor' : 'WishEditor', {})}
      />
    </ButtonRow>
  );
}
