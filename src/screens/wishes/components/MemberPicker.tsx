import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { SpringPressable } from '../../../components/SpringPressable';
import { useActions } from '../../../contexts/StoreContext';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { Member } from '../../../domain';
import { radii, spacing, type Theme } from '../../../theme';

interface MemberPickerProps {
  members: readonly Member[];
  selectedMember: Member;
}

/** Wraps instead of scrolling, so that the selected member is always visible. */
export function MemberPicker({ members, selectedMember }: MemberPickerProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { selectMember } = useActions();
  return (
    <View style={styles.picker}>
      {members.map((member) => {
        const isSelected = member === selectedMember;
        return (
          <SpringPressable
            key={member.id}
            role="radio"
            label={member.name}
            aria-checked={isSelected}
            onPress={() => selectMember(member.id)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Avatar member={member} size={48} />
            <AppText
              variant="captionStrong"
              color={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
            >
              {member.name}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    picker: { flexDirection: 'row', flexWrap: 'wrap' },
    option: {
      minWidth: 70,
      maxWidth: '33%',
      alignItems: 'center',
      gap: 2,
      paddingVertical: 6,
      paddingHorizontal: spacing.xxs,
      borderRadius: radii.md,
      borderWidth: 2,
      borderColor: colors.background,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.surface },
  });
}
