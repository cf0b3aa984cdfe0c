import { useEffect, useState } from 'react';

/** Returns the time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
