import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@/hooks/use-theme';

export function NewsMark(): ReactNode {
  return <View role="img" aria-label="Unread news" style={useStyles().dot} />;
}

const useStyles = defineStyles((palette) => ({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.urgent },
}));
