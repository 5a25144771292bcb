import { type Problem, problemOf } from '@asthma-diary/devices/bluetooth';
import { discover } from '@asthma-diary/devices/discovery';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type PairedDevice, portFor } from './pairedDevices';

const SCAN_MS = 30_000;

interface Scan {
  devices: PairedDevice[];
  isRunning: boolean;
  problem?: Problem;
}

/** Looks for devices on opening and on `again`, for half a minute each time. */
export function useScan(isSimulated: boolean) {
  const [scan, setScan] = useState<Scan>({ devices: [], isRunning: true });
  const running = useRef<AbortController>(undefined);

  const again = useCallback(async () => {
    running.current?.abort();
    const own = new AbortController();
    running.current = own;
    let devices: PairedDevice[] = [];
    const show = (state: Omit<Scan, 'devices'>) => running.current === own && setScan({ devices, ...state });
    let timer: ReturnType<typeof setTimeout> | undefined;
    show({ isRunning: true });
    try {
      const port = await portFor({ isSimulated });
      if (!port) return show({ isRunning: false });
      await port.prepare();
      timer = setTimeout(() => own.abort(), SCAN_MS);
      await discover(
        port,
        (found) => {
          devices = found.map((device) => ({ ...device, isSimulated }));
          show({ isRunning: true });
        },
        own.signal,
      );
      show({ isRunning: false, problem: devices.length === 0 ? 'notFound' : undefined });
    } catch (error) {
      show({ isRunning: false, problem: problemOf(error, 'notFound') });
    } finally {
      clearTimeout(timer);
      own.abort();
    }
  }, [isSimulated]);

  useEffect(() => {
    void again();
    return () => running.current?.abort();
  }, [again]);

  return { ...scan, again, stop: () => running.current?.abort() };
}
