import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stateSchema = z.object({ path: z.string().nullable() }).catch({ path: null });

/** A link that waits for sign-in and onboarding. It is persisted, because the app may be closed in between. */
export const usePendingLinkStore = create<z.infer<typeof stateSchema>>()(
  persist(() => stateSchema.parse(undefined), {
    name: 'pending-link',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // A link that arrives while storage is being read is the newer one.
    merge: (storedState, currentState) => (currentState.path ? currentState : stateSchema.parse(storedState)),
  }),
);
