/** One measurement with one device. What has been measured outlives any trouble with the connection. */
import { isChildOn } from '@asthma-diary/core/people/person';
import {
  type DatedValue,
  type DeviceValue,
  fingerprintOf,
  SAME_WEIGHING,
  withValue,
} from '@asthma-diary/core/readings/deviceValues';
import { rangeOf } from '@asthma-diary/core/readings/measures';
import { MAX_BLOWS } from '@asthma-diary/core/readings/reading';
import { type Blow, judgeBlow } from '@asthma-diary/core/spirometry/blows';
import type { Trace } from '@asthma-diary/core/spirometry/trace';
import { todayAt } from '@asthma-diary/core/time/moment';
import { createStore } from 'zustand/vanilla';
import { DeviceError, type Problem, problemOf } from './bluetooth';
import { type DeviceEvent, isBlownInto } from './driver';
import { openSession, type SessionOptions } from './session';
import { createSettling } from './settling';

const PATIENCE_MS = 30_000;

export interface MeasurementState {
  link: 'connecting' | 'ready' | 'closed';
  problem?: Problem;
  /** The blow that is under way. */
  live?: Trace;
  blows: Blow[];
  lastBlowAt?: number;
  values: DatedValue[];
  /** One of the values is of now, and not from the device's memory. */
  hasLiveValue?: boolean;
  /** The latest value, if it was out of range. */
  refused?: DeviceValue;
}

export interface MeasurementOptions extends Omit<SessionOptions, 'onEvent' | 'onLost' | 'signal'> {
  /** Fingerprints of values that were dealt with before. */
  seen: string[];
}

export function createMeasurement(options: MeasurementOptions) {
  const { bluetooth, device, person, now, seen } = options;
  const state = createStore<MeasurementState>(() => ({ link: 'connecting', blows: [], values: [] }));
  const { getState: get, setState: set } = state;
  const isChild = isChildOn(person, todayAt(now()));
  const settle = createSettling();
  let { consent } = options;
  let session = new AbortController();
  let patience: ReturnType<typeof setTimeout> | undefined;

  function close(problem?: Problem): void {
    clearTimeout(patience);
    session.abort();
    set({ link: 'closed', live: undefined, problem });
  }

  /** The link stays open after a timeout, so that someone who needed a rest can still blow. */
  function awaitResult(): void {
    clearTimeout(patience);
    if (get().hasLiveValue) return;
    patience = setTimeout(() => set({ problem: 'timeout' }), PATIENCE_MS);
  }

  function takeValue(value: DeviceValue): void {
    if (seen.includes(fingerprintOf(value) ?? '')) return;
    // A light weight may be a child's. Whose it is, is asked later.
    const { min, max } = rangeOf(value.type, true);
    if (value.value < min || value.value > max) set({ refused: value, problem: undefined });
    else {
      const values = withValue(get().values, value, now());
      const hasLiveValue = values.some(({ moment }) => now() - moment.at <= SAME_WEIGHING);
      set({ values, hasLiveValue, refused: undefined, problem: undefined });
    }
    awaitResult();
  }

  function onEvent(event: DeviceEvent): void {
    if (session.signal.aborted) return;
    switch (event.event) {
      case 'flow':
        set({ live: event.trace, problem: undefined });
        awaitResult();
        return;
      case 'blow': {
        const blows = [...get().blows, judgeBlow(event, isChild)];
        set({ blows, lastBlowAt: now(), live: undefined, problem: undefined });
        if (blows.length < MAX_BLOWS) awaitResult();
        else close();
        return;
      }
      case 'value':
        if (event.user === undefined || !consent || event.user === consent.user) takeValue(event);
        return;
      case 'sample': {
        const settled = settle(event, now());
        if (settled) takeValue({ ...settled, origin: 'live' });
        return;
      }
      case 'unreadable':
        set({ problem: 'unreadable' });
    }
  }

  /** Scales and oximeters switch off once they have sent their value. */
  const onLost = () => close(isBlownInto(device.kind) || !get().hasLiveValue ? 'lost' : undefined);

  async function attempt(signal: AbortSignal): Promise<void> {
    await bluetooth.prepare();
    if (signal.aborted) return;
    patience = setTimeout(() => close('notFound'), PATIENCE_MS);
    await openSession({
      ...options,
      consent,
      keepConsent(given) {
        consent = given;
        return options.keepConsent(given);
      },
      onEvent,
      onLost: () => signal.aborted || onLost(),
      signal,
    });
  }

  async function connect(triesLeft = 1): Promise<void> {
    close();
    session = new AbortController();
    const { signal } = session;
    set({ link: 'connecting' });
    try {
      await attempt(signal);
    } catch (error) {
      if (signal.aborted) return;
      // The first access to a device that wants a bond may fail while the system asks for it.
      if (triesLeft > 0 && !(error instanceof DeviceError)) return connect(triesLeft - 1);
      return close(problemOf(error, 'lost'));
    }
    if (signal.aborted) return;
    set({ link: 'ready' });
    awaitResult();
  }

  return {
    state,
    connect: () => connect(),
    close: () => close(),
    startOver(): Promise<void> {
      set({ blows: [] });
      return connect();
    },
  };
}

export type Measurement = ReturnType<typeof createMeasurement>;
