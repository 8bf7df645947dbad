import { Router, static as serveFiles, type RequestHandler } from 'express';
import servePrecompressed from 'express-static-gzip';
import helmet from 'helmet';
import { join } from 'node:path';

/** Expo puts a hash of its contents in the name of every file in these. */
const HASHED_FOLDERS = ['/_expo', '/assets'];

export function webApp(folder: string): Router {
  const router = Router();
  for (const hashed of HASHED_FOLDERS) {
    const serveStatic = { immutable: true, maxAge: '1y', redirect: false };
    router.use(
      hashed,
      servePrecompressed(join(folder, hashed), { enableBrotli: true, index: false, serveStatic }),
    );
  }
  return router
    .use((request, _response, next) => {
      // A screen's address gets the app. A missing file does not, or a browser would run the page as a script.
      if (!request.path.includes('.')) request.url = '/index.html';
      next();
    })
    .use(serveFiles(folder, { setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache') }));
}

export function securityHeaders(redirectUris: string[]): RequestHandler {
  // Browsers hold the redirect that answers a form to form-action too.
  const formTargets = redirectUris
    .map((uri) => new URL(uri))
    .map(({ origin, protocol }) => (protocol.startsWith('http') ? origin : protocol));

  return helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        formAction: ["'self'", ...formTargets],
        // Safari would upgrade http://localhost as well.
        upgradeInsecureRequests: null,
      },
    },
    // With one, the sign-in popup would lose the tab that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
}
