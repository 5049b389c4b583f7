import { formatMoment } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { toServerTime } from '@/services/clock';
import { Banner } from './banner';

/** `updatedAt` is when the data on screen last came, by this device's clock. */
export function OfflineBanner({ updatedAt }: { updatedAt: number }): ReactNode {
  const today = useToday();
  if (useOnline()) return null;
  const when = formatMoment(toServerTime(updatedAt), today);
  return <Banner icon="cloud-offline-outline" message={`Offline, last updated at ${when}`} />;
}
