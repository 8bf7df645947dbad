import type { ErrorRequestHandler, Response } from 'express';
import createError, { type HttpError } from 'http-errors';
import type { Logger } from 'pino';

/** Tells the caller what was wrong with a request. A fault of the server's own goes to the log instead. */
export function answerFailures(
  log: Logger,
  send: (response: Response, message: string) => void,
): ErrorRequestHandler {
  return (thrown, _request, response, next) => {
    if (response.headersSent) return next(thrown);
    const error = createError(thrown);
    if (error.status >= 500) log.error({ code: error.code, stack: error.stack }, 'request failed');
    send(
      response.status(error.status).set({ ...error.headers, 'Cache-Control': 'no-store' }),
      messageFor(error),
    );
  };
}

function messageFor({ type, limit, message, expose }: HttpError): string {
  if (type === 'entity.too.large') return `The body is too large. The limit is ${limit} bytes.`;
  if (type === 'entity.parse.failed') return 'The body is not a valid JSON object.';
  return expose ? message : 'Something went wrong on the server. Please try again.';
}
