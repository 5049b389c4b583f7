import type { ReactNode } from 'react';
import { CONTROL, RADIUS } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  /** What one step is: "day" names the buttons "Previous day" and "Next day". */
  unit: string;
  title: string;
  detail?: string;
  onStep: (direction: 1 | -1) => void;
}

export function Pager({ unit, title, detail, onStep }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.well}>
      <IconButton label={`Previous ${unit}`} icon="chevron-back" onPress={() => onStep(-1)} />
      <Column fill accessible aria-live="polite" style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      <IconButton label={`Next ${unit}`} icon="chevron-forward" onPress={() => onStep(1)} />
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  well: { minHeight: CONTROL, borderRadius: RADIUS.control, backgroundColor: palette.well },
  words: { alignItems: 'center' },
}));
