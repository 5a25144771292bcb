/** What belongs to this device rather than to a diary. It holds no health data. */
import type { WeightUnit } from '@asthma-diary/core/readings/measures';
import type { Language } from '@asthma-diary/core/wording/messages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  installationId: string;
  /** Unset: the system's. */
  language?: Language;
  /** Unset: by the system's region. */
  weightUnit?: WeightUnit;
  /** Whose diary is open, where there are several. */
  openPersonId?: string;
  disclaimerAcceptedAt?: number;
  showPollen?: boolean;
  storageWarningSeen?: boolean;
  /** Off unless chosen: notifications show on the lock screen. */
  nameMedicines?: boolean;
  accountDeclinedAt?: number;
}

export const usePreferences = create<Preferences>()(
  persist(() => ({ installationId: randomUUID() as string }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const setPreferences = (changes: Partial<Preferences>): void => void usePreferences.setState(changes);
