import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: ReactNode;
}

export function RowText({ title, subtitle }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
