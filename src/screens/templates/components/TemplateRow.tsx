import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Emoji } from '../../../components/Emoji';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { LocalizedTemplate } from '../../../domain';
import { useMissionFormatter } from '../../../hooks/useMissionFormatter';

interface TemplateRowProps {
  template: LocalizedTemplate;
  isPresent: boolean;
  isSelected: boolean;
  onToggle(): void;
}

export function TemplateRow({
  template,
  isPresent,
  isSelected,
  onToggle,
}: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const formatMission = useMissionFormatter();
  const { kind, fields } = template;
  return (
    <ListRow
      leading={<Emoji value={fields.emoji} />}
      title={fields.title}
      subtitle={
        kind === 'mission' ? formatMission(fields) : t('common.points', { count: fields.cost })
      }
      indicator={
        isPresent ? (
          <Badge accent="success" text={t('templates.present')} />
        ) : (
          <Icon
            glyph={isSelected ? SquareCheck : Square}
            color={isSelected ? 'primary' : 'secondaryText'}
            size={28}
          />
        )
      }
      pressableProps={{
        role: 'checkbox',
        label: fields.title,
        'aria-checked': isPresent || isSelected,
        disabled: isPresent,
        onPress: onToggle,
      }}
    />
  );
}
