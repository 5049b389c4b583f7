import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { RADIUS, SHADOW, SPACE, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { registerToastHost } from '@/services/toast';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TopLayer } from './top-layer';

function Bubble({
  message,
  icon,
  tone,
}: {
  message: string;
  icon: IconName;
  tone: Tone;
}): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Row testID="toast" style={[styles.bubble, { backgroundColor: usePalette()[ground] }]}>
      <Icon name={icon} colour={ink} />
      <Text variant="strong" colour={ink} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

interface Shown {
  text1: string;
}

const BUBBLES = {
  success: ({ text1 }: Shown) => <Bubble message={text1} icon="checkmark-circle" tone="inverse" />,
  info: ({ text1 }: Shown) => <Bubble message={text1} icon="information-circle" tone="inverse" />,
  error: ({ text1 }: Shown) => <Bubble message={text1} icon="alert-circle" tone="urgent" />,
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => registerToastHost(), []);
  return (
    <TopLayer>
      <ToastManager
        config={BUBBLES}
        useModal={false}
        showProgressBar={false}
        topOffset={top + SPACE.m}
      />
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: '94%',
    maxWidth: 440,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.well,
    boxShadow: SHADOW.high,
  },
  message: { flexShrink: 1 },
});
