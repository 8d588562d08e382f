import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  api,
  pathOf,
  type BodyInput,
  type Endpoint,
  type Page,
  type Params,
  type QueryInput,
  type Reply,
} from '@creative-network/contract';

interface Args<E extends Endpoint> {
  params?: Params<E>;
  query?: QueryInput<E>;
  body?: BodyInput<E> | FormData;
}

export function inputPath(name: string) {
  return path.join(import.meta.dirname, 'inputs', name);
}

/** Calls the API over HTTP as one session and, optionally, one of its profiles. */
export class Client {
  constructor(
    readonly url: string,
    readonly token = '',
    /** The acting profile's id. */
    readonly id = '',
  ) {}

  get headers(): Record<string, string> {
    return {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(this.id && { 'x-profile-id': this.id }),
    };
  }

  /** Returns the status and body, whatever they are. */
  async attempt<E extends Endpoint>(endpoint: E, { params, query, body }: Args<E> = {}) {
    const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined && value !== null);
    const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      headers: { ...this.headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonReply ? JSON.parse(text) : text,
    };
  }

  /** Returns the reply, and throws on a refusal. */
  async call<E extends Endpoint>(endpoint: E, args?: Args<E>): Promise<Reply<E>> {
    const { status, body } = await this.attempt(endpoint, args);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Follows a list's cursors to its end. */
  async all<E extends Endpoint>(endpoint: E, args: Args<E> = {}) {
    const items = [];
    let cursor: string | null | undefined;
    do {
      const query = Object.assign({}, args.query, { cursor });
      const page = (await this.call(endpoint, { ...args, query })) as Page<unknown>;
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  /** Uploads a file from `inputs/`. */
  async upload(name = 'png-named.JPG') {
    const body = new FormData();
    body.set('file', new Blob([await readFile(inputPath(name))]), name);
    return this.call(api.uploadMedia, { body });
  }

  /** Creates a profile in this account, and returns a client that acts as it. */
  async addProfile(fields: Partial<BodyInput<typeof api.createProfile>> = {}) {
    const handle = `p_${crypto.randomUUID().slice(0, 13).replace('-', '')}`;
    const profile = await this.call(api.createProfile, { body: { handle, displayName: handle, ...fields } });
    return new Client(this.url, this.token, profile.id);
  }

  studio(fields: Partial<BodyInput<typeof api.createProfile>> = {}) {
    return this.addProfile({ kind: 'business', ...fields });
  }
}
