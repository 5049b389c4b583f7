import { menuLine } from '@tidecall/domain/menu-line';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Slab } from '@/components/slab';
import { Heading, Text } from '@/components/text';
import { copy } from '@/services/clipboard';

export function MenuSlab({ lot }: { lot: Lot }): ReactNode {
  const line = menuLine(lot);
  return (
    <Slab>
      <Heading>For the menu</Heading>
      <Text selectable variant="large">
        {line}
      </Text>
      <Button
        kind="secondary"
        icon="copy-outline"
        label="Copy menu line"
        onPress={() => copy('Menu line', line)}
      />
    </Slab>
  );
}
