import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { SampleNetwork } from '../sample-network.ts';

type FieldPath = (string | number)[];

/** Good values for the fields that a schema alone cannot fill. They are sent even where they are optional. */
function knownFields({ stranger, friend, things }: SampleNetwork) {
  return {
    handle: `h${randomUUID().slice(0, 8)}`,
    text: 'Words',
    q: 'blue',
    timeZone: 'Asia/Tokyo',
    currency: 'EUR',
    budgetPeriod: 'fixed',
    budgetMin: 100,
    startYear: 2015,
    addresseeId: friend.id,
    profileId: stranger.id,
    targetId: things.post.id,
    mediaId: things.picture.id,
    mediaIds: [things.picture.id],
    ids: [things.portfolio.id],
    applicationIds: [things.application.id],
    conversationId: things.conversation.id,
  };
}

export const toJsonSchema = (schema: z.ZodType) =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const firstChoice = (schema) => (schema.anyOf ? firstChoice(schema.anyOf[0]) : schema);

/** The path of the whole value, and of every field and first item in it. */
export function fieldPaths(anySchema, path: FieldPath = []): FieldPath[] {
  const schema = firstChoice(anySchema);
  const parts = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [path, ...parts.flatMap(([key, part]) => fieldPaths(part, [...path, key]))];
}

/** An input that ought to be accepted, but for `change`. */
export function exampleOf(anySchema, network: SampleNetwork, change?: { path: FieldPath; value: unknown }) {
  if (change?.path.length === 0) return change.value;
  const schema = firstChoice(anySchema);
  const inner = change && { ...change, path: change.path.slice(1) };
  if (schema.items) return [exampleOf(schema.items, network, inner)];
  if (schema.properties) {
    const known = knownFields(network);
    const fields = Object.entries(schema.properties).flatMap(([name, part]) => {
      if (name === change?.path[0]) return [[name, exampleOf(part, network, inner)]];
      if (name in known) return [[name, known[name]]];
      return schema.required?.includes(name) ? [[name, exampleOf(part, network)]] : [];
    });
    return Object.fromEntries(fields);
  }
  if (schema.format === 'date') return '2021-06-01';
  if (schema.format === 'uuid') return randomUUID();
  const byType = { boolean: true, integer: 1, number: 1, object: {} };
  return schema.const ?? schema.enum?.[0] ?? byType[schema.type] ?? `Example ${randomUUID().slice(0, 8)}`;
}
