import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props extends ViewProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A record's state, in a word or two. */
export function Tag({ label, tone, icon, style, ...props }: Props): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <View {...props} style={[styles.tag, { backgroundColor: usePalette()[ground] }, style]}>
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
