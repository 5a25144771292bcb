/** A store is on once its key is set. In local mode its calls must be pointed at loopback. */
import { z } from 'zod';

const appleEnvironment = z.enum(['Production', 'Sandbox']);

export const billingEnvironment = {
  APP_ID: z.string().default('org.asthmadiary.app'),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_APP_NUMBER: z.coerce.number().int().optional(),
  APPLE_ROOT_FILE: z.string().optional(),
  APPLE_ENVIRONMENTS: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(appleEnvironment))
    .default(['Production']),
  GOOGLE_KEY_FILE: z.string().optional(),
  /** Takes the place of Apple's and Google's hosts. */
  STORE_URL: z.url({ protocol: /^https?$/ }).optional(),
};

type Environment = z.infer<z.ZodObject<typeof billingEnvironment>>;

const APPLE = [
  'APPLE_KEY_FILE',
  'APPLE_KEY_ID',
  'APPLE_ISSUER_ID',
  'APPLE_APP_NUMBER',
  'APPLE_ROOT_FILE',
] as const;

export const missingForApple = (env: Environment): string[] =>
  APPLE.some((name) => env[name]) ? APPLE.filter((name) => !env[name]) : [];

export const usesStores = (env: Environment): boolean => Boolean(env.APPLE_KEY_FILE ?? env.GOOGLE_KEY_FILE);

export const billingSettings = (env: Environment) => ({
  appId: env.APP_ID,
  storeUrl: env.STORE_URL,
  googleKeyFile: env.GOOGLE_KEY_FILE,
  apple: env.APPLE_KEY_FILE
    ? {
        keyFile: env.APPLE_KEY_FILE,
        keyId: env.APPLE_KEY_ID ?? '',
        issuerId: env.APPLE_ISSUER_ID ?? '',
        appNumber: env.APPLE_APP_NUMBER,
        rootFile: env.APPLE_ROOT_FILE ?? '',
        environments: env.APPLE_ENVIRONMENTS,
      }
    : undefined,
});

export type BillingSettings = ReturnType<typeof billingSettings>;
