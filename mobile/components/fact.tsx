import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TARGET, type Colour } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  icon: IconName;
  label?: string;
  value: string;
  /** Tints the icon and the value, for a row that destroys something. */
  colour?: Colour;
  onPress?: () => void;
  /** Shows what a press does, when that is not to open something. */
  mark?: IconName;
}

/** An icon tile beside a labelled value. With `onPress` it leads somewhere. */
export function Fact({
  icon,
  label,
  value,
  colour,
  onPress,
  mark = 'chevron-forward',
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.tile}>
        <Icon name={icon} colour={colour ?? 'brand'} />
      </View>
      <Column fill>
        {label !== undefined && (
          <Text variant="caption" colour="muted">
            {label}
          </Text>
        )}
        <Text variant="strong" colour={colour}>
          {value}
        </Text>
      </Column>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touch onPress={onPress} style={styles.row}>
      {content}
      <Icon name={mark} colour="muted" />
    </Touch>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, borderRadius: RADIUS.control },
  tile: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
  },
}));
