import { z } from 'zod';

/** Every way in which the server refuses a request, with its HTTP status. */
export const errorStatuses = {
  invalidRequest: 400,
  unsupportedProtocol: 400,
  passwordTooCommon: 400,
  resetExpired: 400,
  wrongCredentials: 400,
  wrongPassword: 403,
  foreignHost: 403,
  /** The access token: refresh it and try once more. */
  tokenExpired: 401,
  /** The refresh token: the sign-in has ended, but the account exists. */
  signedOut: 401,
  /** The server has no trace of the account, perhaps after a restore. Keep its data. */
  accountUnknown: 401,
  notFound: 404,
  emailTaken: 409,
  /** The only answer on which a device wipes a diary. */
  accountDeleted: 410,
  tooLarge: 413,
  storageFull: 413,
  unsupportedMediaType: 415,
  tooManyRequests: 429,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
});

/** Thrown by a route to refuse, and by the client when it was refused. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
