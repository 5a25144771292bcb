import Fastify from 'fastify';
import { addSecurityHeaders, isScreenRequest, serveWebApp } from './web/webApp';

export async function buildApp({ webFolder }: { webFolder?: string }) {
  const app = Fastify();
  await addSecurityHeaders(app);
  app.get('/api/health', () => ({ status: 'ok' }));
  if (webFolder) await serveWebApp(app, webFolder);
  app.setNotFoundHandler((request, reply) =>
    webFolder && isScreenRequest(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ error: 'notFound' }),
  );
  return app;
}
