import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

type Hook = (request: FastifyRequest, reply: FastifyReply, done: () => void) => void;

export function securityHeaders(settings: Settings): Hook {
  // Over plain http, as on a LAN, these would break the app or fill its console with warnings.
  const https = settings.publicUrl.startsWith('https:');

  // Built once. Fastify's plugin builds it again for each call, a tenth of the cost of a poll.
  const setHeaders = helmet({
    strictTransportSecurity: https,
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        connectSrc: ["'self'", ...(settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [])],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        ...(https && { upgradeInsecureRequests: [] }),
      },
    },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
