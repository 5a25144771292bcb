import type { Readable } from 'node:stream';
import type { BodyOf, Endpoint, ReplyOf } from '@asthma-diary/core/api/endpoint';
import type { FileFacts } from '@asthma-diary/core/files/file';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import type { Files } from '../files/openFiles';
import type { SendMail } from '../mail/mailer';
import type { Settings } from '../settings';

export interface Services {
  settings: Settings;
  db: Database;
  sendMail: SendMail;
  files: Files;
}

export interface Caller {
  userId: string;
  signInId: string;
}

/** A reply that is JSON already, and is sent as it is. */
export class JsonText {
  constructor(readonly text: string | Readable) {}
}

/** A reply that is a file. */
export class FileStream {
  constructor(
    readonly bytes: Readable,
    readonly facts: FileFacts,
  ) {}
}

interface Call<E extends Endpoint> extends Services {
  body: BodyOf<E>;
  caller: E['signedIn'] extends true ? Caller : undefined;
  request: FastifyRequest;
}

export interface Route {
  endpoint: Endpoint;
  handle(
    call: Services & { body: unknown; caller: Caller | undefined; request: FastifyRequest },
  ): Promise<unknown>;
}

/** The handler is reached only with a valid body and, if the endpoint asks for one, a valid token. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ReplyOf<E> | JsonText | FileStream>,
): Route => ({
  endpoint,
  handle: handle as Route['handle'],
});
