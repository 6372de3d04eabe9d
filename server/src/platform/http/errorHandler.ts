import type { ErrorBody } from '@petri/contract/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, errorCode, withoutQuery } from '../errors';
import { languageOf } from './router';

const diskFull = /^(ENOSPC|EDQUOT|53100)$/;
const unreachable =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08...|57P0.|53300)$/;
const brokenReference = '23503';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const code = errorCode(error) ?? '';
  const cause = withoutQuery(error);
  const status = cause instanceof Error && 'statusCode' in cause ? Number(cause.statusCode) : 500;
  if (status === 413) {
    return new ApiError(413, 'too_large', {
      en: 'The request is too large.',
      de: 'Die Anfrage ist zu groß.',
    });
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'malformed_request', {
      en: 'The request could not be read.',
      de: 'Die Anfrage konnte nicht gelesen werden.',
    });
  }
  if (code === brokenReference) {
    return new ApiError(404, 'not_found', { en: 'This no longer exists.', de: 'Das gibt es nicht mehr.' });
  }
  if (diskFull.test(code)) {
    return new ApiError(507, 'storage_full', {
      en: 'The server has no storage space left. Try again later.',
      de: 'Der Server hat keinen Speicherplatz mehr. Versuche es später wieder.',
    });
  }
  // The driver gives a lost connection no code.
  if (
    unreachable.test(code) ||
    (cause instanceof Error && /^Connection terminated|to connect$|not queryable$/.test(cause.message))
  ) {
    return new ApiError(503, 'unavailable', {
      en: 'The server cannot reach its data right now. Try again shortly.',
      de: 'Der Server erreicht seine Daten gerade nicht. Versuche es gleich wieder.',
    });
  }
  return new ApiError(500, 'internal', {
    en: 'Something went wrong on the server.',
    de: 'Auf dem Server ist etwas schiefgegangen.',
  });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, wording, details } = toApiError(error);
  const language = languageOf(request);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const fields =
    details.fields && Object.entries(details.fields).map(([name, text]) => [name, text[language]]);
  const body: ErrorBody = {
    error: { code, message: wording[language], fields: fields && Object.fromEntries(fields) },
  };
  return reply.code(status).type('application/json').send(body);
}
