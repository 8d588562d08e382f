import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

/**
 * A backup is a folder: `tables/<name>.jsonl` with a JSON object for each row, `files/<key>` for each stored file,
 * and a manifest, written last, with the checksum of each.
 */
export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.iso.datetime(),
  /** The schema that the rows fit. */
  migrations: z.array(z.string()),
  tables: z.record(z.string().regex(/^\w+$/), z.object({ rows: z.int(), sha256: z.string() })),
  files: z.record(z.string().regex(/^\w[\w.-]*$/), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const manifestPath = (folder: string): string => path.join(folder, 'manifest.json');
export const tablePath = (folder: string, table: string): string =>
  path.join(folder, 'tables', `${table}.jsonl`);
export const filePath = (folder: string, key: string): string => path.join(folder, 'files', key);

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

export function summarize({ tables, files }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, table) => sum + table.rows, 0);
  return `${rows} rows and ${Object.keys(files).length} files`;
}
