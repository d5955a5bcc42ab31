import { useEffect, useMemo, useState } from 'react';
import { MINUTE_MS } from '@/constants/durations';
import { useFormatter } from './use-display';
import { usePorts } from './use-runtime';

/** Updates every minute and on return to the foreground. `today` is the agency's date. */
export function useNow(): { now: number; today: string } {
  const { clock, lifecycle } = usePorts();
  const { getDate } = useFormatter();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => clock.setTimeout(() => setNow(clock.now()), MINUTE_MS), [clock, now]);
  useEffect(() => lifecycle.onChange(() => setNow(clock.now())), [clock, lifecycle]);

  return useMemo(() => ({ now, today: getDate(now) }), [now, getDate]);
}
