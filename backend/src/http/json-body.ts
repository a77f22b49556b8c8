import { LIMITS } from '@estate-pass/contract';
import type { FastifyInstance } from 'fastify';
import { invalidFields } from '../support/refusal';

function isTooDeep(value: unknown, levelsLeft: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levelsLeft === 0 || Object.values(value).some((inner) => isTooDeep(inner, levelsLeft - 1));
}

export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  const limit = LIMITS.jsonDepth;
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Clients often label an empty POST as JSON.
    if (body === '') return done(null, undefined);
    void parse(request, body as string, (error, value: unknown) =>
      done(
        isTooDeep(value, limit)
          ? invalidFields([{ field: 'body', cause: 'too_deep', limit }])
          : error,
        value,
      ),
    );
  });
}
