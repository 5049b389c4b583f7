import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Column } from './layout';

/** A screen's body, beside a panel that stays in view while the body scrolls. */
export function WithPanel({
  panel,
  children,
}: {
  panel: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.both}>
      <Column fill>{children}</Column>
      {panel && (
        <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.content}>
          {panel}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row', gap: SPACE.s },
  panel: { flexGrow: 0, width: '34%', maxWidth: 400 },
  content: { gap: SPACE.s, paddingBottom: SPACE.s },
});
