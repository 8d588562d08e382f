import type { z } from 'zod';

/** A family of endpoints. The app refreshes cached replies by topic. */
export const TOPICS = [
  'account',
  'media',
  'profiles',
  'connections',
  'safety',
  'posts',
  'discovery',
  'search',
  'jobs',
  'applications',
  'groups',
  'chat',
  'notifications',
] as const;
export type Topic = (typeof TOPICS)[number];

interface EndpointSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:name` in a path is a UUID. */
  path: string;
  summary: string;
  /** Who may call it. Left out, the caller must act as one of their profiles. */
  access?: 'public' | 'account';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out, the answer is 204 with no body. */
  reply?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** Takes a multipart body with one field, `file`. */
  upload?: true;
  /** Answers with a download of this media type instead of JSON. */
  download?: string;
}

export interface Endpoint extends EndpointSpec {
  topic: Topic;
}

type InTopic<Specs> = { [Name in keyof Specs]: Specs[Name] & { topic: Topic } };

/** Declares a topic's endpoints. Validation, the app's client and OpenAPI all derive from the result. */
export function endpoints<const Specs extends Record<string, EndpointSpec>>(
  topic: Topic,
  specs: Specs,
): InTopic<Specs> {
  return Object.fromEntries(
    Object.entries(specs).map(([name, spec]) => [name, { ...spec, topic }]),
  ) as InTopic<Specs>;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryInput<E extends Endpoint> = E extends { query: infer Schema } ? z.input<Schema> : undefined;
export type Query<E extends Endpoint> = E extends { query: infer Schema } ? z.output<Schema> : undefined;
export type BodyInput<E extends Endpoint> = E extends { body: infer Schema } ? z.input<Schema> : undefined;
export type Body<E extends Endpoint> = E extends { body: infer Schema } ? z.output<Schema> : undefined;
export type Reply<E extends Endpoint> = E extends { reply: infer Schema }
  ? z.output<Schema>
  : E extends { download: string }
    ? string
    : void;

const PATH_PARAM = /:(\w+)/g;

export function paramNames(endpoint: Endpoint): string[] {
  return (endpoint.path.match(PATH_PARAM) ?? []).map((param) => param.slice(1));
}

export function pathOf(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(PATH_PARAM, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
}

export const PROFILE_HEADER = 'x-profile-id';
