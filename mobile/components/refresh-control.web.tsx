import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { SHADOW } from '@/constants/theme';

const FULL_PULL = 120;
const SPINNER = 40;

/** react-native-web's own does nothing. A scroll view passes itself in as the child. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  progressBackgroundColor,
  children,
}: RefreshControlProps): ReactNode {
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  const [pull, setPull] = useState(0);

  const begin = ({ currentTarget, touches }: TouchEvent): void => {
    start.current = currentTarget.firstElementChild?.scrollTop === 0 ? touches[0] : undefined;
  };
  const pullAt = ({ changedTouches: { 0: touch } }: TouchEvent): number => {
    if (!start.current || !touch) return 0;
    const down = touch.clientY - start.current.clientY;
    const across = Math.abs(touch.clientX - start.current.clientX);
    return down > across ? Math.min(1, down / FULL_PULL) : 0;
  };
  const release = (event: TouchEvent): void => {
    if (pullAt(event) === 1 && !refreshing) onRefresh?.();
    setPull(0);
  };

  const shown = refreshing ? 1 : pull;
  return (
    <div
      onTouchStart={begin}
      onTouchMove={(event) => setPull(pullAt(event))}
      onTouchEnd={release}
      onTouchCancel={() => setPull(0)}
      style={{
        position: 'relative',
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
      }}
    >
      {children}
      {shown > 0 && (
        <View
          style={[
            styles.spinner,
            { top: shown * 16, opacity: shown, backgroundColor: progressBackgroundColor },
          ]}
        >
          <ActivityIndicator
            aria-label="Refreshing"
            color={tintColor}
            animating={refreshing}
            hidesWhenStopped={false}
          />
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    width: SPINNER,
    height: SPINNER,
    justifyContent: 'center',
    borderRadius: SPINNER / 2,
    boxShadow: SHADOW.high,
  },
});
