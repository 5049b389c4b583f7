import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { defineStyles } from '@/hooks/use-theme';
import { useWidthOf } from '@/hooks/use-width';
import { FieldNote } from './field-note';
import { Row } from './layout';

interface Props {
  /** Why the action is disabled, or what it will do. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The screen's main action, kept at its foot. */
export function ActionBar({ hint, error, children }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWidthOf('desktop');
  const paddingBottom = Math.max(SPACE.m, useBottomInset());
  return (
    <View style={[styles.bar, wide && styles.wideBar, { paddingBottom }]}>
      <FieldNote hint={hint} error={error} />
      <Row style={wide ? styles.wideActions : styles.actions}>{children}</Row>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
    backgroundColor: palette.slab,
  },
  wideBar: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACE.l },
  actions: { alignSelf: 'stretch' },
  wideActions: { width: 368 },
}));
