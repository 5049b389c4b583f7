import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@tidecall/domain/calendar';

const OFFSET_KEY = 'tidecall.clock';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** How far the server's clock is ahead of this device's. */
let offset = 0;

export function toServerTime(deviceTime: number): number {
  return deviceTime + offset;
}

export function serverNow(): number {
  return toServerTime(Date.now());
}

/** Tells every listener the time now, and again as each of the server's seconds begins. */
export function tick(): void {
  clearTimeout(timer);
  if (listeners.size === 0) return;
  timer = setTimeout(tick, SECOND - (serverNow() % SECOND));
  listeners.forEach((listener) => listener());
}

export function watchClock(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) tick();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

/**
 * The server stamped its answer at some moment between our asking and now. The clock moves only as
 * far as that proves it wrong, so a slow answer never sets a countdown back.
 */
export function syncClock(stamp: number, askedAt: number): void {
  const earliest = stamp - Date.now();
  const latest = stamp - askedAt;
  if (offset >= earliest && offset <= latest) return;
  offset = offset < earliest ? earliest : latest;
  tick();
  void AsyncStorage.setItem(OFFSET_KEY, String(offset));
}

/** Keeps countdowns right on a wrongly set phone that starts with no network. */
export async function restoreClock(): Promise<void> {
  offset = Number(await AsyncStorage.getItem(OFFSET_KEY));
}
