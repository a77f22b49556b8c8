import { ERROR_STATUS, SECOND } from '@estate-pass/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Platform } from '../platform/platform';
import { Refusal } from '../support/refusal';

/** Leaves out a database error's `detail`, which quotes the row. */
export function loggable(error: unknown): object {
  const { name, message, stack, code } = error as FastifyError;
  return { fault: { name, message, stack, code } };
}

// Fastify's own messages can quote the body or the address, so they are never passed on.
const UNREADABLE: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'The Content-Type is not one that this route reads.',
  FST_ERR_BAD_URL: 'The address is not validly encoded.',
};

export function refusalFor(platform: Platform, error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code } = error as FastifyError;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('body_too_large', { limit: request.routeOptions.bodyLimit / 1024 });
  }
  if (code?.startsWith('FST_CSRF')) return new Refusal('form_expired');
  if (statusCode < 500) return new Refusal('invalid_request', undefined, UNREADABLE[code]);
  request.log.error(loggable(error), 'request failed');
  return new Refusal(platform.database.isUnavailable(error) ? 'unavailable' : 'internal');
}

export function withStatus(reply: FastifyReply, refusal: Refusal, now: number): FastifyReply {
  const retryAt = refusal.details?.retry_at;
  if (retryAt)
    reply.header('retry-after', Math.max(1, Math.ceil((Date.parse(retryAt) - now) / SECOND)));
  return reply.code(ERROR_STATUS[refusal.code]);
}

export const jsonErrors =
  (platform: Platform) =>
  (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = refusalFor(platform, error, request);
    void withStatus(reply, refusal, platform.clock()).send({ error: refusal.toJSON() });
  };
