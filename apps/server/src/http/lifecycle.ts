/** What a load balancer asks, and a shutdown that answers every request already begun. */
import type { FastifyInstance } from 'fastify';
import type { Services } from './route';

declare module 'fastify' {
  interface FastifyInstance {
    /** For work that goes on after its reply. It must not reject. */
    finishBeforeClosing(work: Promise<unknown>): void;
  }
}

const IDLE_CHECK_MS = 50;

export function addLifecycle(app: FastifyInstance, { db }: Pick<Services, 'db'>): void {
  app.get('/api/health', () => ({ status: 'ok' }));
  // The file store is left out: entries sync without it.
  app.get('/api/ready', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    await db.query('SELECT 1');
    return { status: 'ready' };
  });

  const unfinished = new Set<Promise<unknown>>();
  app.decorate('finishBeforeClosing', (work) => {
    unfinished.add(work);
    void work.then(() => unfinished.delete(work));
  });

  // Node closes idle connections once. One that is busy just then would stay open, and hold up the shutdown.
  let idleCheck: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(idleCheck);
    await Promise.all(unfinished);
  });
}
