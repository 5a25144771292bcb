import type { z } from 'zod';

/** One path with its payloads. Server, client and the OpenAPI document all work from these. */
export interface Endpoint {
  method: 'GET' | 'POST';
  path: `/api/${string}`;
  summary: string;
  /** Needs an access token. */
  signedIn: boolean;
  /** Whatever is personal travels here, never in the URL. */
  body?: z.ZodType;
  reply: z.ZodType;
  maxBytes?: number;
  /** How long the client waits, if not as long as usual. */
  timeoutMs?: number;
}

export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType } ? z.infer<E['body']> : undefined;
export type ReplyOf<E extends Endpoint> = z.infer<E['reply']>;
