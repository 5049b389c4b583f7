import { fromThousandths } from '@tidecall/domain/quantity';
import { v7 } from 'uuid';

// Columns are only text or integers, which SQLite and PostgreSQL store, sort and return alike.

/** ISO 8601 in UTC with milliseconds, always from `toInstant`, so that instants compare as text. */
export type Instant = string;

/** A quantity times 1,000. */
export type Thousandths = number;

export type Flag = 0 | 1;

export function toInstant(time: number | string): Instant {
  return new Date(time).toISOString();
}

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export function optionalQty(thousandths: Thousandths | null): number | null {
  return thousandths === null ? null : fromThousandths(thousandths);
}

/** Ids rise as they are made, so they break ties in time and keep indexes compact. */
export function newId(): string {
  return v7();
}
