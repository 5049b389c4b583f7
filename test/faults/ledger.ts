import type { DoomedServer } from './doomed-server';

/** The least of each kind of work that makes a run mean something: about a third of the usual. */
export const LEAST_WORK = {
  orders: 30,
  cancellations: 4,
  'cutoffs by the clock': 6,
  'cutoffs by hand': 6,
  answers: 12,
  catches: 12,
  deliveries: 25,
  'voided invoices': 1,
  cheques: 1,
  'cards charged': 20,
  'cards declined': 3,
  'calls cut off': 30,
  'processor outages met': 5,
};

type Work = keyof typeof LEAST_WORK;
export type Ledger = ReturnType<typeof createLedger>;

export const KINDS = ['orders', 'requests', 'lots', 'invoices'] as const;

/** What the market's people were told, kept outside the server. */
export function createLedger(server: DoomedServer) {
  const told: { kind: (typeof KINDS)[number]; facts: { id: string } }[] = [];
  const work = new Map<string, number>();
  return {
    told,
    work,
    killsMidWrite: new Set<number>(),
    /** Only what is done before the last kill counts. */
    count(done: Work): void {
      if (server.isDoomed()) work.set(done, (work.get(done) ?? 0) + 1);
    },
    /** Facts of one record that no later step of the run may change. */
    note: (kind: (typeof KINDS)[number], facts: { id: string; [fact: string]: unknown }) =>
      void told.push({ kind, facts }),
  };
}
