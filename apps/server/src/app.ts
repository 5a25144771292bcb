import { constants } from 'node:zlib';
import { ApiError } from '@asthma-diary/core/api/errors';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { accountRoutes } from './accounts/accountRoutes';
import { finishDeletions } from './accounts/deletion';
import { resetRoutes } from './accounts/resetRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { premiumRoute } from './billing/route';
import { catalogRoutes } from './catalog/catalog';
import { keepSweeping } from './files/checks';
import { fileRoutes } from './files/fileRoutes';
import { addApi } from './http/api';
import { sendFailure } from './http/failures';
import { refuseForeignHosts } from './http/localOnly';
import { type Log, loggerOptions } from './http/logging';
import type { Services } from './http/route';
import { pollenRoutes } from './pollen/routes';
import { syncRoute } from './sync/route';
import { addSecurityHeaders, isScreenRequest, serveWebApp } from './web/webApp';

export const routes = [
  ...signInRoutes,
  ...resetRoutes,
  ...accountRoutes,
  ...fileRoutes,
  syncRoute,
  ...catalogRoutes,
  ...pollenRoutes,
  premiumRoute,
];

export async function buildApp(services: Services, { webFolder, log }: { webFolder?: string; log: Log }) {
  const { trustedProxies, publicUrl } = services.settings;
  await finishDeletions(services);

  const app = Fastify({
    logger: loggerOptions(log),
    trustProxy: trustedProxies > 0 && ((_address, hop) => hop < trustedProxies),
    bodyLimit: 16 * 1024,
    // 20 MB take this long at 190 kbit/s. A connection that stands still is closed sooner.
    requestTimeout: 900_000,
    connectionTimeout: 120_000,
    frameworkErrors: sendFailure,
  });
  app.setErrorHandler(sendFailure).removeContentTypeParser('text/plain');
  if (!publicUrl) app.addHook('onRequest', refuseForeignHosts);
  await addSecurityHeaders(app);
  const chunkSize = 256 * 1024;
  // Pulls are mostly random ids, on which harder compression gains little.
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize },
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize },
    globalDecompression: false,
  });
  keepSweeping(app, services);
  await addApi(app, routes, services);
  if (webFolder) await serveWebApp(app, webFolder, { withSandbox: !publicUrl });
  app.setNotFoundHandler((request, reply) => {
    if (webFolder && isScreenRequest(request)) return reply.sendFile('index.html');
    throw new ApiError('notFound', 'There is nothing at this address.');
  });
  return app;
}
