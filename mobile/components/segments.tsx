import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, SPACE, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Text } from './text';
import { Touch } from './touch';

interface Props<T> {
  label: string;
  segments: readonly { value: T; name: string; count?: number; detail?: string }[];
  chosen: T;
  onChoose: (value: T) => void;
}

export function Segments<T>({ label, segments, chosen, onChoose }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ value, name, count, detail }) => {
        const checked = value === chosen;
        return (
          <Touch
            key={name}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text
              variant={checked ? 'strong' : 'body'}
              colour={checked ? 'text' : 'muted'}
              style={styles.words}
            >
              {name}
              {count !== undefined && (
                <Text variant="caption" colour={checked ? 'text' : 'muted'}>{`  ${count}`}</Text>
              )}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" colour="muted" style={styles.words}>
                {detail}
              </Text>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control + 2,
    backgroundColor: palette.well,
  },
  segment: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control - 1,
  },
  checked: { backgroundColor: palette.raised, boxShadow: SHADOW.low },
  words: { textAlign: 'center' },
}));
