import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { notFound, Refusal } from '../errors.ts';
import { HTTP_LIMITS, isNestedTooDeeply } from './limits.ts';

/** Turns a schema's complaints into one refusal with a message for each field. */
export function invalidInput(error: z.ZodError): Refusal {
  const named = error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  const { field, message } = named[0] ?? { field: '', message: 'The input is not valid' };
  // The library's own messages do not say which field they mean.
  const summary = field && /^(Invalid|Too) /.test(message) ? `${field}: ${message}` : message;
  const fields = Object.fromEntries(
    named
      .slice(0, 50)
      .filter((each) => each.field)
      .reverse()
      .map((each) => [each.field, each.message]),
  );
  return new Refusal('invalid', summary, { fields });
}

/** `?q=&remote=` means that neither is set. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** `checkReplies` makes a reply that strays from the contract an error. It is too slow for production. */
export function useContractSchemas(server: FastifyInstance, checkReplies: boolean): void {
  server.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: object | null) => {
    const parsed = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(input ?? {}) : (input ?? {}));
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? notFound('page') : invalidInput(parsed.error) };
  });

  server.setSerializerCompiler<z.ZodType>(({ schema }) => (reply: unknown) => {
    const json = JSON.stringify(reply);
    if (checkReplies && JSON.stringify(schema.parse(reply)).length !== json.length) {
      throw new Error(`A reply has fields that the contract lacks: ${json}`);
    }
    return json;
  });

  // Many clients label every request as JSON, including those without a body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    if (!isNestedTooDeeply(body)) return parseJson(request, body, done);
    done(new Refusal('too_large', `JSON can be nested at most ${HTTP_LIMITS.nesting} deep`));
  });
}
