import { extname } from 'node:path';
import querystring from 'node:querystring';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Nothing is loaded from another host, and no script from the page's own text. */
export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // A picked file is read through its blob address.
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The sandbox store and the simulated devices. */
const SANDBOX_CHUNK = /sandboxKit/i;

export async function serveWebApp(
  app: FastifyInstance,
  folder: string,
  { withSandbox }: { withSandbox: boolean },
): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    cacheControl: false,
    allowedPath: (path) => withSandbox || !SANDBOX_CHUNK.test(querystring.unescape(path)),
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}

/** Any such address is a screen, which the app's own router finds. */
export function isScreenRequest({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return (method === 'GET' || method === 'HEAD') && !path.startsWith('/api/') && extname(path) === '';
}
