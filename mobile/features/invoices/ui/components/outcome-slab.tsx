import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Slab } from '@/components/slab';
import { Heading, Text } from '@/components/text';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

interface Props {
  tone: Tone;
  /** Without one it spins. */
  icon?: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

const MARK = 28;

/** What has become of an invoice's payment, and under it what can be done next. */
export function OutcomeSlab({ tone, icon, title, message, children }: Props): ReactNode {
  const palette = usePalette();
  const { ink, ground } = TONES[tone];
  return (
    <Slab>
      <Row
        role="status"
        aria-live="polite"
        gap="m"
        style={[styles.well, { backgroundColor: palette[ground] }]}
      >
        <View aria-hidden style={styles.mark}>
          {icon ? (
            <Icon name={icon} size={MARK} colour={ink} />
          ) : (
            <ActivityIndicator color={palette[ink]} />
          )}
        </View>
        <Column fill>
          <Heading colour={ink}>{title}</Heading>
          <Text colour={ink}>{message}</Text>
        </Column>
      </Row>
      {children}
    </Slab>
  );
}

const styles = StyleSheet.create({
  well: { padding: SPACE.m, borderRadius: RADIUS.well },
  mark: { width: MARK },
});
