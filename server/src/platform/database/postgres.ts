import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error.ts';
import { SESSION_SETTINGS } from './settings.ts';
import { kyselyClient, PreparedStatements } from './statements.ts';
import { valueParsers } from './values.ts';

const POOL_SIZE = 10;

/** The database could not be reached, or dropped the connection. A retry may well work. */
export class DatabaseUnavailableError extends Error {}

const CONNECTION_STATES = /^(08|53300|57P)/;

function markOutage(error: unknown): never {
  const isOutage = !(error instanceof pg.DatabaseError) || CONNECTION_STATES.test(error.code ?? '');
  throw isOutage ? new DatabaseUnavailableError('The database cannot be reached', { cause: error }) : error;
}

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'creative-network',
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types: valueParsers,
  };
}

export async function connectToPostgres<Tables>(url: string, log: Logger): Promise<Kysely<Tables>> {
  const pool = new pg.Pool({ ...connectionSettings(url), max: POOL_SIZE, idleTimeoutMillis: 0 });
  const report = (error: Error): void => log.warn({ reason: error.message }, 'lost a database connection');
  // The pool listens only to idle connections, and an unheard error would end the process.
  pool.on('connect', (client) => client.on('error', report));
  pool.on('error', () => undefined);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to the database in DATABASE_URL: ${message || code}`);
  }

  const statements = new PreparedStatements();
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        async connect() {
          const client = await pool.connect().catch(markOutage);
          return kyselyClient(
            (text, values) => statements.run(client, text, values).catch(markOutage),
            client.release,
          );
        },
        end: () => pool.end(),
      },
    }),
  });
}
