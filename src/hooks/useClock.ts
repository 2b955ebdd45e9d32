import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { useServices } from './useServices';

export function useDeviceTime(intervalMs: number): number {
  const { getTime } = useServices();
  const [time, setTime] = useState(getTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getTime, intervalMs]);
  return time;
}

/** The server's clock as the device estimates it, for comparing with stored timestamps. */
export function useServerTime(intervalMs = 1_000): number {
  const clockOffsetMs = useAppSelector((state) => state.connection.clockOffsetMs);
  return useDeviceTime(intervalMs) + clockOffsetMs;
}
