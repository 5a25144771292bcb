/** The log holds routes, status codes and stack frames. It never holds anything that a request carried. */
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface Log {
  level: 'info' | 'warn';
  stream?: { write(line: string): void };
}

export const loggerOptions = (log: Log): FastifyServerOptions['logger'] => ({
  ...log,
  serializers: {
    req: (request) => ({ method: request.method, url: (request as FastifyRequest).routeOptions?.url }),
    // Database and mail errors quote values and addresses in their messages.
    err: ({ name, code, stack = '', message }) => ({
      type: name,
      message: String(code ?? ''),
      stack: stack.slice(stack.indexOf(message) + message.length).trim(),
    }),
  },
});
