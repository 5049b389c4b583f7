import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** The way out. The whole banner is its target. */
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: Props): ReactNode {
  const { ink, ground } = TONES[tone];
  const style = [styles.banner, { backgroundColor: usePalette()[ground] }];
  const content = (
    <>
      <Icon name={icon} colour={ink} />
      <View style={styles.words}>
        <Text colour={ink} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Text variant="strong" colour={ink} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View role="status" aria-live="polite" style={!action && style}>
      {action ? (
        <Touch onPress={action.onPress} style={style}>
          {content}
        </Touch>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  message: { flexShrink: 1 },
  action: { flexShrink: 1, textDecorationLine: 'underline' },
});
