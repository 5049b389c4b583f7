import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@tidecall/domain/contact';

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Salted with its row's id, so that one table of hashes does not open every code. */
export function hashCode(id: string, code: string): string {
  return hash('sha256', `${id}:${code}`);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
