import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type RefCallback,
  type RefObject,
} from 'react';
import { Platform, type View } from 'react-native';

/** The `ref` of a form's field. The form calls `focus` on its first invalid field. */
export type FocusHandleRef = RefCallback<{ focus: () => void }>;

/** Scrolls the enclosing scroll view to a descendant. Outside of one, it is null. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/**
 * Implements `handleRef` for a field that is not a text input, and returns the ref for its view.
 * A phone cannot focus such a view, so the view is scrolled to instead.
 */
export function useFocusHandle(handleRef?: FocusHandleRef): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(handleRef, () => ({
    focus() {
      if (!viewRef.current) return;
      if (Platform.OS === 'web') viewRef.current.focus();
      else scrollIntoView?.(viewRef.current);
    },
  }));
  return viewRef;
}
