import { randomUUID } from 'node:crypto';
import type { CompiledQuery, Kysely, RawBuilder } from 'kysely';

export type Statement<Name extends string, Row> = <Tables>(
  db: Kysely<Tables>,
  values: Record<Name, string>,
) => Promise<Row[]>;

/**
 * For a large statement on a hot path, where building its text would take a quarter of the request's time.
 * `build` runs once, on stand-ins for the values, so it must pass them to `sql` untouched and bind nothing else that varies.
 */
export function compileOnce<Name extends string, Row>(
  build: (values: Record<Name, string>) => RawBuilder<Row>,
): Statement<Name, Row> {
  const nameOf = new Map<unknown, Name>();
  let compiled: CompiledQuery<Row> | undefined;

  function standIn(name: Name): [Name, string] {
    const token = randomUUID();
    nameOf.set(token, name);
    return [name, token];
  }

  return async (db, values) => {
    compiled ??= build(
      Object.fromEntries((Object.keys(values) as Name[]).map(standIn)) as typeof values,
    ).compile(db);
    const parameters = compiled.parameters.map((bound) => {
      const name = nameOf.get(bound);
      return name === undefined ? bound : values[name];
    });
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
