import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { useWidthOf } from '@/hooks/use-width';
import type { SheetFrameProps } from './sheet-frame';
import { Touch } from './touch';

export { Fragment as SheetHost } from 'react';
export { TextInput as SheetAwareInput } from 'react-native';

const DRAG_TO_CLOSE = 80;

function springIn(node: unknown): void {
  if (!(node instanceof HTMLElement) || matchMedia('(prefers-reduced-motion)').matches) return;
  node.animate(
    { translate: ['0 60%', '0 0'] },
    { duration: 280, easing: 'cubic-bezier(0.2, 1, 0.3, 1)' },
  );
}

/** A real dialog, which holds the focus and closes on Escape or Back. On a wide window it is centred. */
export function SheetFrame({ label, onClose, children, footer }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const centred = useWidthOf('tablet');
  const grabbedAt = useRef(0);
  const [dragged, setDragged] = useState(0);
  useEffect(() => {
    window.addEventListener('popstate', onClose);
    return () => window.removeEventListener('popstate', onClose);
  }, [onClose]);

  const grab = ({ nativeEvent }: GestureResponderEvent): boolean => {
    grabbedAt.current = nativeEvent.pageY;
    return true;
  };

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.stage, centred && styles.centredStage]}>
        <View
          ref={springIn}
          style={[styles.sheet, centred && styles.dialog, { transform: [{ translateY: dragged }] }]}
        >
          {!centred && (
            <View
              onStartShouldSetResponder={grab}
              onResponderMove={({ nativeEvent }) =>
                setDragged(Math.max(0, nativeEvent.pageY - grabbedAt.current))
              }
              onResponderRelease={() => (dragged > DRAG_TO_CLOSE ? onClose() : setDragged(0))}
              style={styles.grip}
            >
              <View style={styles.handle} />
            </View>
          )}
          <ScrollView>{children}</ScrollView>
          {footer}
        </View>
        <Touch aria-label="Close" onPress={onClose} style={styles.backdrop} />
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centredStage: { justifyContent: 'center', alignItems: 'center' },
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    zIndex: -1,
    backgroundColor: palette.scrim,
    cursor: 'auto',
  },
  sheet: {
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.slab,
    borderTopRightRadius: RADIUS.slab,
    backgroundColor: palette.slab,
  },
  dialog: { width: 520, padding: SPACE.s, paddingTop: SPACE.l, borderRadius: RADIUS.slab },
  grip: { alignItems: 'center', paddingVertical: 10 },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: palette.line },
}));
