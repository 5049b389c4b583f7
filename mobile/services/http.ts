import type { RefusalCode, RefusalDetails } from '@tidecall/domain/refusal';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { API_URL } from './api-url';
import { syncClock } from './clock';
import { setOnline } from './connection';

export type Call = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'responseType'
> & { headers?: Record<string, string | undefined> };

/** Why a call failed. With no `status` the server never answered, and may or may not have acted. */
export interface Failure extends RefusalDetails {
  status: number | null;
  code?: RefusalCode;
  message: string;
}

export type Outcome<T> =
  { data: T; meta: { status: number; etag?: string }; error?: undefined } | { error: Failure };

const UNREACHABLE = "We can't reach Tidecall. Check your connection and try again.";
const TOO_SLOW = 'Tidecall is taking too long to answer. Try again.';

const client = create({ baseURL: API_URL, timeout: 15_000, validateStatus: () => true });

function unanswered(message: string): { error: Failure } {
  setOnline(false);
  return { error: { status: null, message } };
}

export async function send<T>(call: Call, token?: string | null): Promise<Outcome<T>> {
  const askedAt = Date.now();
  try {
    const { status, data, headers } = await client.request({
      ...call,
      headers: { ...call.headers, Authorization: token ? `Bearer ${token}` : undefined },
    });
    // An answer without our stamp is a proxy's or a Wi-Fi portal's, whatever its status.
    const stamp = Number(headers['x-server-time']);
    if (!stamp) return unanswered(UNREACHABLE);

    syncClock(stamp, askedAt);
    setOnline(true);
    if (status < 400) return { data, meta: { status, etag: headers.etag } };
    // The refusal of a file comes as bytes too.
    const asBytes = call.responseType === 'arraybuffer';
    return { error: { ...(asBytes ? JSON.parse(new TextDecoder().decode(data)) : data), status } };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    return unanswered(error.code === 'ECONNABORTED' ? TOO_SLOW : UNREACHABLE);
  }
}

export function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'status' in error && 'message' in error;
}
