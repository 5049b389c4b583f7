import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SPACE } from '@/constants/theme';
import { Row } from './layout';

interface Props {
  /** The width that each needs. */
  least?: number;
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** Side by side where they fit, and one under another where they do not. */
export function Abreast({ least = 200, gap = 'm', children }: Props): ReactNode {
  return (
    <Row wrap gap={gap} style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.place, { flexBasis: least }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  place: { flexGrow: 1, flexShrink: 1 },
});
