import type { CompiledQuery, Kysely, RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes a value's place while a statement is built. */
class StandIn {
  constructor(readonly name: string) {}
}

interface Statement {
  compiled: CompiledQuery;
  /** The value that each parameter takes. */
  names: string[];
}

const statementsByShape = new LRUCache<string, Statement>({ max: 1_000 });

/** Sends each value once, however often the text uses it. */
function withSharedParameters(compiled: CompiledQuery): Statement {
  const uses = (compiled.parameters as StandIn[]).map(({ name }) => name);
  const names = [...new Set(uses)];
  const text = compiled.sql.replace(/\$(\d+)/g, (_, use) => `$${names.indexOf(uses[use - 1] as string) + 1}`);
  return { compiled: { ...compiled, sql: text }, names };
}

/**
 * Runs a large statement on a hot path, where building its text would take a third of the request's time.
 * `build` runs once for each `shape`, which must name everything that it reads besides `values`.
 * It gets stand-ins for the values: it may test one for null, and must otherwise pass it to `sql` untouched.
 * In `values`, and elsewhere on a hot path, put a spread last: Node 20 is 40 times slower at `{ ...old, added }`.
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

  let statement = statementsByShape.get(key);
  if (!statement) {
    const standIns = Object.keys(given).map((name) => [
      name,
      given[name] === null ? null : new StandIn(name),
    ]);
    const compiled = build(Object.fromEntries(standIns) as Values).compile(db);
    if (!compiled.parameters.every((bound) => bound instanceof StandIn)) {
      throw new Error(`The statement "${shape}" binds a value that would be reused for every caller`);
    }
    statement = withSharedParameters(compiled);
    statementsByShape.set(key, statement);
  }
  const { sql, query, queryId } = statement.compiled;
  const parameters = statement.names.map((name) => given[name]);
  return (await db.executeQuery<Row>({ sql, query, queryId, parameters })).rows;
}
