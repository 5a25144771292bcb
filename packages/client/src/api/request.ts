import type { BodyOf, Endpoint, ReplyOf } from '@asthma-diary/core/api/endpoint';
import { ApiError, errorReplySchema } from '@asthma-diary/core/api/errors';

/** No answer, or one that is not our server's, such as a hotel network's login page. It never signs anyone out. */
export class Unreachable extends Error {}

export type Request = <E extends Endpoint>(
  endpoint: E,
  body: BodyOf<E>,
  accessToken?: string,
) => Promise<ReplyOf<E>>;

/** Large bodies get longer, since they may be crossing a slow network. */
const timeoutFor = (endpoint: Endpoint): number =>
  endpoint.timeoutMs ?? (endpoint.maxBytes ? 90_000 : 15_000);

export function failureOf(json: unknown, retryAfterSeconds?: number): Error {
  const refusal = errorReplySchema.safeParse(json).data;
  return refusal
    ? new ApiError(refusal.error, refusal.message, retryAfterSeconds)
    : new Unreachable('The answer was not the server’s');
}

export function createRequest(
  serverUrl: string,
  send: (url: string, init: RequestInit) => Promise<Response>,
): Request {
  async function exchange(endpoint: Endpoint, body: unknown, accessToken?: string) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutFor(endpoint));
    try {
      const response = await send(serverUrl + endpoint.path, {
        method: endpoint.method,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: JSON.stringify(body),
        signal: timeout.signal,
      });
      return { response, json: (await response.json()) as unknown };
    } catch (cause) {
      throw new Unreachable('The server did not answer', { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return async <E extends Endpoint>(endpoint: E, body: BodyOf<E>, accessToken?: string) => {
    const { response, json } = await exchange(endpoint, body, accessToken);
    const reply = response.ok ? endpoint.reply.safeParse(json) : undefined;
    if (reply?.success) return reply.data as ReplyOf<E>;
    throw failureOf(json, Number(response.headers.get('retry-after')) || undefined);
  };
}
