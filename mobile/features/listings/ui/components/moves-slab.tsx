import { postponeBar, withdrawBar } from '@tidecall/domain/listing-moves';
import type { ListingStatus } from '@tidecall/domain/schemas/listings';
import { useState, type ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { useOfflineHint } from '@/hooks/use-offline-hint';
import { CloseSheet, DeleteSheet, WithdrawSheet, type MoveProps } from './move-sheets';
import { PostponeSheet } from './postpone-sheet';

const MOVES = {
  close: { icon: 'lock-closed-outline', value: 'Close early' },
  postpone: { icon: 'rainy-outline', value: 'Postpone for weather' },
  withdraw: { icon: 'close-circle-outline', value: 'Withdraw', colour: 'bad' },
  delete: { icon: 'trash-outline', value: 'Delete draft', colour: 'bad' },
} as const;
type Move = keyof typeof MOVES;

const SHEETS = {
  close: CloseSheet,
  postpone: PostponeSheet,
  withdraw: WithdrawSheet,
  delete: DeleteSheet,
};

const OFFERED: Record<ListingStatus, Move[]> = {
  draft: ['delete'],
  published: ['close', 'postpone', 'withdraw'],
  closed: ['postpone', 'withdraw'],
  withdrawn: [],
};

export function MovesSlab({ listing, orders }: Omit<MoveProps, 'onClose'>): ReactNode {
  const offline = useOfflineHint();
  const [asking, setAsking] = useState<Move>();
  const { harvested, harvester } = orders;
  const bars: Partial<Record<Move, string>> = {
    postpone: postponeBar(listing, { harvested, vetted: harvester.vetted }),
    withdraw: withdrawBar(listing, harvested),
  };
  const moves = OFFERED[listing.status];
  const MoveSheet = asking && SHEETS[asking];
  if (moves.length === 0) return null;

  return (
    <Slab>
      <Heading>Plans changed?</Heading>
      {moves.map((move) => {
        const bar = bars[move] ?? offline;
        return bar ? (
          <Fact key={move} {...MOVES[move]} label={bar} colour="muted" />
        ) : (
          <Fact key={move} {...MOVES[move]} onPress={() => setAsking(move)} />
        );
      })}
      {MoveSheet && (
        <MoveSheet listing={listing} orders={orders} onClose={() => setAsking(undefined)} />
      )}
    </Slab>
  );
}
