import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const WEB_APP = 'app/dist';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

const files = await readdir(WEB_APP, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(path.join(WEB_APP, file))),
);
