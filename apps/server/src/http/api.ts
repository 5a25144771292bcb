import { ApiError, errorReplySchema } from '@asthma-diary/core/api/errors';
import { UPLOAD_TYPE } from '@asthma-diary/core/api/files';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../../../../package.json';
import { authenticate } from '../accounts/signIns';
import { addLifecycle } from './lifecycle';
import { type Caller, FileStream, JsonText, type Route, type Services } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

/** For each account, or each address before sign-in, on each instance. */
const REQUESTS_PER_MINUTE = 1200;

export async function addApi(app: FastifyInstance, routes: Route[], services: Services): Promise<void> {
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .decorateRequest('caller');
  // No body is merged into another object, and a key named "__proto__" in one record must not block its batch.
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    app.getDefaultJsonParser('ignore', 'ignore'),
  );
  // An upload is left unread, for its route to stream.
  app.addContentTypeParser(UPLOAD_TYPE, (_request, _body, done) => done(null));
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Asthma Diary', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  const countRequest = app.createRateLimit({
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: ({ caller, ip }) => caller?.userId ?? ip,
  });

  addLifecycle(app, services);
  for (const { endpoint, handle } of routes) {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBytes,
      schema: {
        summary: endpoint.summary,
        security: endpoint.signedIn ? [{ accessToken: [] }] : [],
        ...(endpoint.body && { body: endpoint.body }),
        response: { 200: endpoint.reply, '4xx': errorReplySchema },
      },
      // Before the body is read, so that a stranger cannot make the server parse megabytes.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (endpoint.signedIn)
          request.caller = await authenticate(services.db, request.headers.authorization);
        const count = await countRequest(request);
        if (!count.isAllowed && count.isExceeded)
          throw new ApiError(
            'tooManyRequests',
            `At most ${REQUESTS_PER_MINUTE} requests a minute.`,
            count.ttlInSeconds,
          );
      },
      async handler(request, reply) {
        const result = await handle({ ...services, body: request.body, caller: request.caller, request });
        if (result instanceof FileStream) {
          const { mime, sizeBytes } = result.facts;
          reply.type(mime).headers({ 'content-length': sizeBytes, 'content-disposition': 'attachment' });
          return result.bytes;
        }
        if (!(result instanceof JsonText)) return result;
        reply.type('application/json; charset=utf-8');
        return result.text;
      },
    });
  }
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
