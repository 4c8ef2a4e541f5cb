import { join } from 'node:path';
import express, { type RequestHandler, Router } from 'express';
import helmet from 'helmet';

export function securityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // SQLite runs as WebAssembly in a worker, and downloaded files open from blob: addresses.
        defaultSrc: ["'self'", 'blob:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        // TLS is the proxy's job, and a local run has none.
        upgradeInsecureRequests: null,
      },
    },
    // No cookie opens anything here, and the web app may play media from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}

/** Serves the app's web build. Any other page gets the app too, which reads the address itself. */
export function webRoutes(root: string): Router {
  const router = Router();
  // Expo names these files by their content.
  for (const folder of ['/_expo/static', '/assets']) {
    router.use(
      folder,
      express.static(join(root, folder), { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  return router.use(express.static(root)).get('/*page', (request, response, next) => {
    if (request.accepts(['json', 'html']) === 'html') response.sendFile('index.html', { root });
    else next();
  });
}
