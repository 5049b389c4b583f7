import { logoPicture } from '@tidecall/domain/pictures/logo';
import type { ReactNode } from 'react';
import { TYPE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { Drawing } from './drawing';
import { Row } from './layout';
import { Text } from './text';

export function Wordmark({
  variant,
  colour,
}: {
  variant: 'hero' | 'title';
  colour: Colour;
}): ReactNode {
  const palette = usePalette();
  const logo = logoPicture({ ink: palette[colour], accent: palette.water });
  return (
    <Row>
      <Drawing picture={logo} size={TYPE[variant].lineHeight * 1.1} />
      <Text variant={variant} colour={colour} maxFontSizeMultiplier={1.2}>
        Tidecall
      </Text>
    </Row>
  );
}
