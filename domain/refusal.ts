export type RefusalCode =
  'invalid' | 'signed_out' | 'forbidden' | 'not_found' | 'conflict' | 'too_often' | 'unavailable';

/** Where the fault is, so that a screen can show the message there too. */
export interface RefusalDetails {
  field?: string;
  lines?: { listingId: string; message: string }[];
  /** What an earlier checkout with the same key placed. */
  orderIds?: string[];
}

/** A request that the business turns down. Its message is fit to show a person. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}
