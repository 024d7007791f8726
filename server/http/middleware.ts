import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { SERVER_TIME_HEADER } from '@domain/api/types';
import { LIMITS } from '@domain/limits';
import { HttpError } from './errors';
import type { AppEnvironment } from './router';

type Middleware = MiddlewareHandler<AppEnvironment>;

const UPLOAD_PATHS = new Set(['/pictures', '/editor/pictures', '/tickets']);

function createBodyLimit(maxSize: number): Middleware {
  function refuseBody(): never {
    throw new HttpError('too_large', `The body exceeds ${maxSize} bytes`);
  }
  const limitChunkedBody = bodyLimit({ maxSize, onError: refuseBody });
  return (context, next) => {
    if (context.req.header('transfer-encoding')) {
      return limitChunkedBody(context, next);
    }
    // `bodyLimit` would lock the body stream. A refused body could then not be
    // discarded, and the client would get a connection reset instead of a 413.
    const byteCount = Number(context.req.header('content-length') ?? 0);
    return byteCount > maxSize ? refuseBody() : next();
  };
}

const limitJsonBody = createBodyLimit(LIMITS.bodyBytes);
const limitUploadBody = createBodyLimit(LIMITS.uploadBodyBytes);

export const limitBodySize: Middleware = (context, next) => {
  if (context.req.method === 'GET') {
    return next();
  }
  return UPLOAD_PATHS.has(context.req.path)
    ? limitUploadBody(context, next)
    : limitJsonBody(context, next);
};

export const setApiHeaders: Middleware = (context, next) => {
  context.header(SERVER_TIME_HEADER, String(Date.now()));
  context.header('cache-control', 'no-store');
  context.header('x-content-type-options', 'nosniff');
  return next();
};

/** Logs the route pattern, because URLs hold ids, searches and exclusions. */
export function createRequestLogger(logger: Logger): Middleware {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    logger.info({
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startMs),
    });
  };
}
