import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Text } from './text';

export interface Step {
  name: string;
  when: string;
  reached: boolean;
}

export function Timeline({ steps }: { steps: readonly Step[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.timeline}>
      {steps.map(({ name, when, reached }, index) => {
        const next = steps[index + 1];
        return (
          <View
            key={name}
            accessible
            role="listitem"
            aria-label={`${name} ${when}${reached ? '' : ', still to come'}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={[styles.dot, reached && styles.reachedDot]} />
              {next && <View style={[styles.line, next.reached && styles.reachedLine]} />}
            </View>
            <Text variant="label" colour={reached ? 'text' : 'muted'} style={styles.words}>
              {name}
            </Text>
            <Text variant="caption" colour="muted" style={styles.words}>
              {when}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  timeline: { flexDirection: 'row' },
  step: { flexGrow: 1, flexShrink: 1 },
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.s },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: palette.line },
  reachedDot: { borderWidth: 5, borderColor: palette.brand },
  line: { flex: 1, height: 2, backgroundColor: palette.line },
  reachedLine: { backgroundColor: palette.brand },
  words: { paddingRight: SPACE.xs },
}));
