import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths.ts';

// The browser itself then holds the app to its promise of contacting no other host. Zod compiles its checks with eval.
const CONTENT_POLICY =
  "default-src 'self'; script-src 'self' 'unsafe-eval'; img-src 'self' data: blob:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";

/** Serves the web build where there is one. Any page address gets the app, which routes it. */
export async function addWebApp(app: FastifyInstance): Promise<void> {
  const built = existsSync(join(WEB_APP_DIR, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root: WEB_APP_DIR,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const namedByContent = /[.-][0-9a-f]{32}\./.test(path.slice(WEB_APP_DIR.length));
        reply.header('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
        reply.header('content-security-policy', CONTENT_POLICY);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (built && wantsPage) return reply.sendFile('index.html');
    return reply.code(404).send({ error: `No such ${extname(request.url) ? 'file' : 'route'}` });
  });
}
