import type { CompiledQuery, Kysely, RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes a value's place while a statement is built. */
class StandIn {
  constructor(readonly name: string) {}
}

const compiledByShape = new LRUCache<string, CompiledQuery>({ max: 1_000 });

/**
 * Runs a large statement on a hot path, where building its text would take a third of the request's time.
 * `build` runs once for each `shape`, which must name everything that it reads besides `values`.
 * It gets stand-ins for the values: it may test one for null, and must otherwise pass it to `sql` untouched.
 */
export async function runCompiledOnce<Tables, Values extends object, Row>(
  db: Kysely<Tables>,
  shape: string,
  values: Values,
  build: (values: Values) => RawBuilder<Row>,
): Promise<Row[]> {
  const given = values as Record<string, unknown>;
  let key = shape;
  for (const name in given) if (given[name] === null) key += ` -${name}`;

  let compiled = compiledByShape.get(key);
  if (!compiled) {
    const standIns = Object.keys(given).map((name) => [
      name,
      given[name] === null ? null : new StandIn(name),
    ]);
    compiled = build(Object.fromEntries(standIns) as Values).compile(db);
    if (!compiled.parameters.every((bound) => bound instanceof StandIn)) {
      throw new Error(`The statement "${shape}" binds a value that would be reused for every caller`);
    }
    compiledByShape.set(key, compiled);
  }
  const parameters = (compiled.parameters as StandIn[]).map(({ name }) => given[name]);
  return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
}
