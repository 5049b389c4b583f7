import { useId, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { isStrayPress, noteTouch } from '@/services/double-tap';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it is a button unless told otherwise, and dims under the finger. */
export function Touch({ style, onPress, ...props }: TouchProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...props}
      onTouchStart={noteTouch}
      onPress={(event) => !isStrayPress(event, id) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
