import { z } from 'zod';
import { pollenDaySchema } from '../pollen/outlook';
import { spotSchema } from '../pollen/place';
import { localDateSchema } from '../time/moment';
import { languages } from '../wording/messages';
import type { Endpoint } from './endpoint';

export const pollenApi = {
  outlook: {
    method: 'POST',
    path: '/api/pollen',
    summary: 'Pollen at a place, for a day and the three after it',
    signedIn: true,
    timeoutMs: 10_000,
    body: z.object({
      spot: spotSchema,
      today: localDateSchema.refine((date) => date >= '2000' && date < '2200', 'is out of range'),
    }),
    reply: z.object({ days: z.array(pollenDaySchema) }),
  },
  setPushToken: {
    method: 'POST',
    path: '/api/push-token',
    summary: 'Send pollen alerts to this sign-in’s phone, or with a null token stop doing so',
    signedIn: true,
    body: z.object({
      token: z
        .string()
        .regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/)
        .nullable(),
      timeZone: z.string().max(60),
      language: z.enum(languages),
    }),
    /** False if this server will not push to it, so the phone has to alert by itself. */
    reply: z.object({ pushes: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;
