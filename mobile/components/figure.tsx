import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Text } from './text';

/** A labelled number in a well. Several share a row. */
export function Figure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible style={useStyles().well}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  well: {
    flex: 1,
    alignSelf: 'stretch',
    padding: SPACE.m,
    borderRadius: RADIUS.well,
    backgroundColor: palette.well,
  },
}));
