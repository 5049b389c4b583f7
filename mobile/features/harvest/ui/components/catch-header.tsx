import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { ReactNode } from 'react';
import { SpeciesRow } from '@/components/species-tile';
import { Text } from '@/components/text';
import { useRole } from '../../hooks/use-role';

export function CatchHeader({ request }: { request: HarvestRequest }): ReactNode {
  const { answeredQty, totalQty, unit } = request;
  const whose = useRole() === 'operator' && request.harvesterName;
  const expected = `${formatQty(answeredQty ?? totalQty, unit)} ${answeredQty === null ? 'ordered' : 'confirmed'}`;
  return (
    <SpeciesRow of={request}>
      <Text colour="muted">{[whose, request.lotCode, expected].filter(Boolean).join(' · ')}</Text>
    </SpeciesRow>
  );
}
