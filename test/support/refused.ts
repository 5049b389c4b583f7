import { expect } from 'vitest';

/** Expects a refusal with this status, and with this message or one that matches it. */
export async function expectRefused(
  call: Promise<unknown>,
  status: number,
  message: string | RegExp = /./,
) {
  await expect(call).rejects.toMatchObject({
    status,
    code: expect.any(String),
    message: typeof message === 'string' ? message : expect.stringMatching(message),
  });
}
