import { z } from 'zod';
import { idSchema } from '../records/fields';
import { languages } from '../wording/messages';
import type { Endpoint } from './endpoint';

export const PASSWORD_LENGTH = { min: 12, max: 200 };

/** Raise it when the consent's wording changes. */
export const CONSENT_VERSION = 1;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));
const password = z.string().max(PASSWORD_LENGTH.max);
const newPassword = password.min(PASSWORD_LENGTH.min);
const token = z.string().max(100);
/** Names the sign-in in the list: "iPhone". */
const device = z.string().regex(/^[^\p{Cc}\p{Cs}]{1,60}$/u);

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
const sessionSchema = z.object({ accountId: idSchema, email: z.string(), tokens: tokensSchema });
const done = z.object({});
/** A password or token takes several queries, which a busy server finishes even if the client has given up. */
const CREDENTIALS_TIMEOUT_MS = 60_000;

export type Tokens = z.infer<typeof tokensSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const accountsApi = {
  signUp: {
    method: 'POST',
    path: '/api/auth/sign-up',
    summary: 'Create an account, with consent to storing health data',
    signedIn: false,
    body: z.object({
      email: emailSchema,
      password: newPassword,
      device,
      consentVersion: z.literal(CONSENT_VERSION),
    }),
    reply: sessionSchema,
    timeoutMs: CREDENTIALS_TIMEOUT_MS,
  },
  signIn: {
    method: 'POST',
    path: '/api/auth/sign-in',
    summary: 'Sign in',
    signedIn: false,
    body: z.object({ email: emailSchema, password, device }),
    reply: sessionSchema,
    timeoutMs: CREDENTIALS_TIMEOUT_MS,
  },
  refresh: {
    method: 'POST',
    path: '/api/auth/refresh',
    summary: 'Exchange the refresh token for new tokens',
    signedIn: false,
    body: z.object({ accountId: idSchema, refreshToken: token }),
    reply: tokensSchema,
    timeoutMs: CREDENTIALS_TIMEOUT_MS,
  },
  requestReset: {
    method: 'POST',
    path: '/api/auth/request-reset',
    summary: 'Mail a reset link. The reply is the same for an unknown address',
    signedIn: false,
    body: z.object({ email: emailSchema, language: z.enum(languages) }),
    reply: done,
  },
  reset: {
    method: 'POST',
    path: '/api/auth/reset',
    summary: 'Set a new password with the mailed token, and end all sign-ins',
    signedIn: false,
    body: z.object({ token, password: newPassword }),
    reply: done,
    timeoutMs: CREDENTIALS_TIMEOUT_MS,
  },
  signOut: {
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'End this sign-in',
    signedIn: true,
    reply: done,
  },
  changePassword: {
    method: 'POST',
    path: '/api/account/password',
    summary: 'Change the password, and end all other sign-ins',
    signedIn: true,
    body: z.object({ current: password, password: newPassword }),
    reply: done,
    timeoutMs: CREDENTIALS_TIMEOUT_MS,
  },
  listSignIns: {
    method: 'GET',
    path: '/api/account/sign-ins',
    summary: 'List the sign-ins',
    signedIn: true,
    reply: z.object({
      signIns: z.array(
        z.object({ id: idSchema, device: z.string(), lastUsedAt: z.number(), current: z.boolean() }),
      ),
    }),
  },
  endSignIn: {
    method: 'POST',
    path: '/api/account/sign-ins/end',
    summary: 'End one sign-in',
    signedIn: true,
    body: z.object({ id: idSchema }),
    reply: done,
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/delete',
    summary: 'Delete the account with all that it holds',
    signedIn: true,
    body: z.object({ password }),
    reply: done,
    timeoutMs: CREDENTIALS_TIMEOUT_MS,
  },
} as const satisfies Record<string, Endpoint>;
