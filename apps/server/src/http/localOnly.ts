import { ApiError } from '@asthma-diary/core/api/errors';
import type { FastifyRequest } from 'fastify';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip'];

/** In local mode neither a proxy nor a rebound DNS name can put the server on the network. */
export async function refuseForeignHosts({ headers }: FastifyRequest): Promise<void> {
  if (!LOOPBACK_HOST.test(headers.host ?? '') || PROXY_HEADERS.some((name) => name in headers)) {
    throw new ApiError(
      'foreignHost',
      'In local mode the server answers only on localhost. Set PUBLIC_URL to deploy it.',
    );
  }
}
