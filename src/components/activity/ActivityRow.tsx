import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsParentMode } from '../../hooks/storeSelectors';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Emoji } from '../Emoji';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export interface Correction {
  kind: 'approve' | 'reject' | 'remove';
  apply(): void;
}

interface ActivityRowProps {
  emoji: string | undefined;
  title: string;
  memberName: string;
  /** The signed number of points. */
  amount: string;
  status?: { text: string; color: ColorName };
  /** In parent mode, pressing the row reveals these. */
  corrections: Correction[];
  controls?: ReactNode;
}

/** The row of a mission or a redemption, with its status and its corrections. */
export function ActivityRow({
  emoji,
  title,
  memberName,
  amount,
  status,
  corrections,
  controls,
}: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const isCorrectable = useIsParentMode() && corrections.length > 0;
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded && !isCorrectable) setIsExpanded(false);

  const subtitle = (
    <>
      <AppText variant="captionStrong" color="primary">
        {amount}
      </AppText>
      {status && ' · '}
      {status && (
        <AppText variant="caption" color={status.color}>
          {status.text}
        </AppText>
      )}
    </>
  );
  const pressableProps = {
    label: t('corrections.toggleLabel', { title, status: status?.text }),
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <ListRow
      leading={<Emoji value={emoji} />}
      title={title}
      subtitle={subtitle}
      indicator={
        isCorrectable && (
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
        )
      }
      pressableProps={isCorrectable ? pressableProps : undefined}
      controls={controls}
    >
      {isExpanded && (
        <ButtonRow>
          {corrections.map(({ kind, apply }) => (
            <Button
              key={kind}
              isCompact
              variant={kind === 'remove' ? 'danger' : 'tinted'}
              title={t(`corrections.${kind}`)}
              label={t(`corrections.${kind}Label`, { title, name: memberName })}
              onPress={() => {
                setIsExpanded(false);
                apply();
              }}
            />
          ))}
        </ButtonRow>
      )}
    </ListRow>
  );
}
