import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { copy } from '@/services/clipboard';

const LARGEST = 56;

/** The lot code, as large as one line allows. */
export function ToteLabel({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const fontSize = Math.min(LARGEST, useWindowDimensions().width / 9);
  return (
    <Touch
      aria-label={`Copy lot code ${code}`}
      onPress={() => copy('Lot code', code)}
      style={styles.label}
    >
      <Text variant="lead" colour="brand">
        Write this on every tote
      </Text>
      <Text
        variant="hero"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {code}
      </Text>
      <Row gap="xs">
        <Icon name="copy-outline" size={16} colour="brand" />
        <Text colour="brand">Copy lot code</Text>
      </Row>
    </Touch>
  );
}

const useStyles = defineStyles((palette) => ({
  label: {
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.well,
    backgroundColor: palette.brandTint,
  },
}));
