import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefCallback,
} from 'react';
import { BackHandler, Keyboard, TextInput, type TextInputProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';

export interface SheetFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
  footer: ReactNode;
}

const InSheet = createContext(false);

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** A sheet rises above the keyboard only for an input of its own kind. */
export function SheetAwareInput({
  ref,
  ...props
}: TextInputProps & { ref?: RefCallback<Pick<TextInput, 'focus'> | undefined> }): ReactNode {
  return useContext(InSheet) ? (
    <BottomSheetTextInput ref={ref} {...props} />
  ) : (
    <TextInput ref={ref} {...props} />
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

export function SheetFrame({ label, onClose, children, footer }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const sheet = useRef<BottomSheetModal>(null);
  const shown = useRef(false);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    shown.current = true;
    Keyboard.dismiss();
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => {
      shown.current = false;
      back.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      accessibilityLabel={label}
      // A sheet that its owner removed reports here after sliding away, when another may be open.
      onDismiss={() => shown.current && onClose()}
      stackBehavior="push"
      topInset={top + SPACE.xl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
      footerComponent={(props) => <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>}
    >
      <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
        <InSheet value>{children}</InSheet>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = defineStyles((palette) => ({
  sheet: { borderRadius: RADIUS.slab, backgroundColor: palette.slab },
  handle: { width: 40, height: 4, backgroundColor: palette.line },
}));
