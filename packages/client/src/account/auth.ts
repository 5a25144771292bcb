/** Who is using the app, and the one way to call the server as them. */
import { accountsApi, type Session } from '@asthma-diary/core/api/accounts';
import type { BodyOf, Endpoint, ReplyOf } from '@asthma-diary/core/api/endpoint';
import { ApiError, type ErrorCode } from '@asthma-diary/core/api/errors';
import type { Request } from '../api/request';

const endings = ['signedOut', 'accountUnknown', 'accountDeleted'] as const satisfies ErrorCode[];
export type Ending = (typeof endings)[number];

export interface SignIn extends Session {
  /** Why the server no longer accepts it. */
  ended?: Ending;
}

export type Call = <E extends Endpoint>(endpoint: E, body: BodyOf<E>) => Promise<ReplyOf<E>>;

export interface Auth {
  /** Undefined without an account. */
  signIn(): SignIn | undefined;
  /** Announces new tokens and the end of the sign-in. The new tokens are used only once the listener is done. */
  onChange(listener: (signIn: SignIn) => Promise<void>): void;
  call: Call;
  /** For a request that is not JSON. It is sent again after a refresh. */
  withToken<T>(send: (accessToken: string) => Promise<T>): Promise<T>;
}

const refuse = () => Promise.reject(new ApiError('signedOut', 'There is no account.'));

/** The no-account mode: no token, and nothing ever leaves the device. */
export const localAuth: Auth = {
  signIn: () => undefined,
  onChange() {},
  call: refuse,
  withToken: refuse,
};

const codeOf = (error: unknown) => (error instanceof ApiError ? error.code : undefined);

/** A 401 refreshes once and retries once, and then the sign-in has ended. */
export function serverAuth(initial: SignIn, request: Request): Auth {
  let signIn = initial;
  let refreshing: Promise<void> | undefined;
  const listeners: ((signIn: SignIn) => Promise<void>)[] = [];

  async function change(changed: SignIn): Promise<void> {
    for (const listener of listeners) await listener(changed);
    signIn = changed;
  }

  async function refresh(): Promise<void> {
    try {
      const tokens = await request(accountsApi.refresh, {
        accountId: signIn.accountId,
        refreshToken: signIn.tokens.refreshToken,
      });
      await change({ ...signIn, tokens, ended: undefined });
    } catch (error) {
      const ended = endings.find((ending) => ending === codeOf(error));
      if (ended && ended !== signIn.ended) await change({ ...signIn, ended });
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  const withToken: Auth['withToken'] = async (send) => {
    const { tokens, ended } = signIn;
    try {
      if (!ended) return await send(tokens.accessToken);
    } catch (error) {
      if (codeOf(error) !== 'tokenExpired') throw error;
    }
    // Calls that fail together share one refresh: a second would end the tokens of the first.
    if (signIn.tokens === tokens) refreshing ??= refresh();
    await refreshing;
    try {
      return await send(signIn.tokens.accessToken);
    } catch (error) {
      if (codeOf(error) === 'tokenExpired') await change({ ...signIn, ended: 'signedOut' });
      throw error;
    }
  };

  const call: Call = (endpoint, body) => withToken((accessToken) => request(endpoint, body, accessToken));

  return { signIn: () => signIn, onChange: (listener) => void listeners.push(listener), call, withToken };
}
