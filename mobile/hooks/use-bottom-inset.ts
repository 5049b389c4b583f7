import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWidthOf } from './use-width';

/** The room that a screen must leave for the home bar: none where the tab bar already does. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasRail = useWidthOf('tablet');
  return inTabs && !hasRail ? 0 : bottom;
}
