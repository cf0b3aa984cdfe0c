import { useEffect, useState } from 'react';
import { readLatestSmsCode, type SmsCode } from '../emulators/smsOutbox';

const POLL_INTERVAL_MS = 1500;

/** Returns null while no code was sent or the emulator is unreachable. */
export function useLatestSmsCode(): SmsCode | null {
  const [smsCode, setSmsCode] = useState<SmsCode | null>(null);
  useEffect(() => {
    const timer = setInterval(
      () => readLatestSmsCode().then(setSmsCode, () => setSmsCode(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return smsCode;
}
