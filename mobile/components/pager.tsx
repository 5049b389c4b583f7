import type { ReactNode } from 'react';
import { CONTROL, RADIUS, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  /** What one step is: "day" names the buttons "Previous day" and "Next day". */
  unit: string;
  title: string;
  detail?: string;
  onStep: (direction: 1 | -1) => void;
  /** Makes the title a button, for going further than a step. */
  onJump?: () => void;
}

export function Pager({ unit, title, detail, onStep, onJump }: Props): ReactNode {
  const styles = useStyles();
  const words = (
    <>
      <Text variant="strong">{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" colour="muted">
          {detail}
        </Text>
      )}
    </>
  );
  return (
    <Row style={styles.well}>
      <IconButton label={`Previous ${unit}`} icon="chevron-back" onPress={() => onStep(-1)} />
      {onJump ? (
        <Touch aria-live="polite" onPress={onJump} style={styles.words}>
          {words}
        </Touch>
      ) : (
        <Column accessible aria-live="polite" style={styles.words}>
          {words}
        </Column>
      )}
      <IconButton label={`Next ${unit}`} icon="chevron-forward" onPress={() => onStep(1)} />
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  well: { minHeight: CONTROL, borderRadius: RADIUS.control, backgroundColor: palette.well },
  words: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
}));
