import type { ComponentProps, ReactNode } from 'react';
import { Slab } from '@/components/slab';
import { Toggle } from '@/components/toggle';

export function VettedToggle(
  props: Omit<ComponentProps<typeof Toggle>, 'label' | 'detail'>,
): ReactNode {
  const detail = props.on
    ? 'Their listings can be published.'
    : 'Check their licence first. Until then, their listings stay drafts.';
  return (
    <Slab>
      <Toggle {...props} label="Vetted" detail={detail} />
    </Slab>
  );
}
