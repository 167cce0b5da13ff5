import { MINUTE_MS, type Instant } from '@aquafarm/domain';
import { useEffect, useState } from 'react';
import { now } from '@/services/clock';

/** The time, renewed each minute, so that a screen left open turns the day. */
export function useNow(): Instant {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}
