import { Appearance } from 'react-native';
import type { Scheme } from '@/constants/theme';

/** Brings the keyboard and the pickers into line with the app. With none, they follow the device. */
export function setPlatformScheme(scheme?: Scheme): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
