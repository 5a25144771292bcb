/** Prometheus metrics, on a port of their own, so that no proxy rule is needed to keep them private. */
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';

export async function serveMetrics(app: FastifyInstance, host: string, port: number): Promise<Server> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'From a request’s first byte to its reply’s last',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  // The route as the code declares it, so that nothing a request carried becomes a label.
  app.addHook('onResponse', async ({ routeOptions }, { statusCode, elapsedTime }) =>
    durations.observe({ route: routeOptions.url ?? 'other', status: statusCode }, elapsedTime / 1000),
  );

  const server = createServer(async ({ url }, response) => {
    if (url === '/metrics')
      response.writeHead(200, { 'content-type': registry.contentType }).end(await registry.metrics());
    else response.writeHead(404).end();
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
