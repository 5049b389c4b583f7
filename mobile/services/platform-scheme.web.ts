import type { Scheme } from '@/constants/theme';

export function setPlatformScheme(scheme?: Scheme): void {
  document.documentElement.style.colorScheme = scheme ?? '';
}
