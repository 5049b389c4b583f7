import { formatCountdown, urgencyOf } from '@tidecall/domain/countdown';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useClock } from '@/hooks/use-clock';
import { useWidthOf } from '@/hooks/use-width';
import { Tag } from './tag';

interface Props extends Pick<ViewProps, 'style'> {
  cutoffAt: string;
  /** Its tone while there is no hurry, which depends on what it lies on. */
  calm?: Tone;
}

/** A timer is not a live region, so a screen reader reads it when asked and not at every tick. */
export function Countdown({ cutoffAt, calm = 'quiet', style }: Props): ReactNode {
  const cutoff = Date.parse(cutoffAt);
  const label = useClock((now) => formatCountdown(cutoff, now));
  const urgency = useClock((now) => urgencyOf(cutoff, now));
  const roomy = useWidthOf('phone');
  const tone = ({ days: calm, hours: 'warning', minutes: 'urgent', closed: calm } as const)[
    urgency
  ];
  const icon = urgency === 'closed' ? 'lock-closed-outline' : 'time-outline';
  return (
    <Tag role="timer" label={label} tone={tone} icon={roomy ? icon : undefined} style={style} />
  );
}
