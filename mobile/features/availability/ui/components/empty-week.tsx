import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { SceneSlab } from '@/components/scene';

interface Props {
  which: 'this' | 'next';
  otherIsOpen: boolean;
  onSeeOther: () => void;
  onRefresh: () => unknown;
}

export function EmptyWeek({ which, otherIsOpen, onSeeOther, onRefresh }: Props): ReactNode {
  const pointer =
    which === 'this'
      ? 'Next week is already open for orders.'
      : 'This week is still open for orders.';
  return (
    <SceneSlab
      picture="boat"
      title={`No availability published for ${which} week yet.`}
      message={otherIsOpen ? pointer : 'Listings show here as soon as the boats have their plans.'}
      onRefresh={onRefresh}
    >
      <Button label={which === 'this' ? 'See next week' : 'See this week'} onPress={onSeeOther} />
    </SceneSlab>
  );
}
