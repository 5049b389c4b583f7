import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  label: string;
  /** What its present position means. */
  detail: string;
  on: boolean;
  /** Shows a spinner, and takes no second tap. */
  busy?: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row is its target. */
export function Toggle({ label, detail, on, busy, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { navy } = usePalette();
  return (
    <Touch
      role="switch"
      aria-checked={on}
      aria-busy={busy}
      onPress={() => !busy && onChange(!on)}
      style={styles.row}
    >
      <Column fill>
        <Text variant="lead">{label}</Text>
        <Text variant="caption" colour="muted">
          {detail}
        </Text>
      </Column>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb}>
          {busy ? (
            <ActivityIndicator aria-hidden color={navy} />
          ) : (
            on && <Icon name="checkmark" size={16} colour="navy" />
          )}
        </View>
      </View>
    </Touch>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.control,
  },
  track: {
    width: 52,
    alignItems: 'flex-start',
    padding: 3,
    borderRadius: 16,
    backgroundColor: palette.muted,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brandFill },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: palette.onFill,
  },
}));
