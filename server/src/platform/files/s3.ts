import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { AwsV4Signer } from 'aws4fetch';
import type { FileStore } from './store.ts';

export interface S3Bucket {
  /** The bucket's address, such as `https://s3.example.com/media`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const SILENCE_LIMIT = 30_000;

export function s3FileStore({ url: bucketUrl, ...credentials }: S3Bucket): FileStore {
  // Sent with node:http, because fetch holds a streamed body in memory in case of a redirect.
  async function send(
    method: string,
    key: string,
    headers: Record<string, string> = {},
    body: () => Readable = () => Readable.from([]),
  ): Promise<IncomingMessage | null> {
    const url = `${bucketUrl.replace(/\/$/, '')}/${key}`;
    const signed = await new AwsV4Signer({ ...credentials, service: 's3', method, url, headers }).sign();
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers: Object.fromEntries(signed.headers), timeout: SILENCE_LIMIT };
      const request = (signed.url.protocol === 'https:' ? https : http).request(signed.url, options, resolve);
      request.on('timeout', () => request.destroy(new Error('The file store did not answer')));
      request.on('error', reject);
      // From here on the reader sets the pace, and a paused video may rest for long.
      request.on('response', () => request.setTimeout(0));
      pipeline(body(), request, (error) => error && reject(error));
    });
    const status = response.statusCode ?? 500;
    if (status < 300) return response;
    const reason = /<Code>(\w+)<\/Code>/.exec(await text(response))?.[1] ?? '';
    if (status === 404 && method !== 'PUT' && reason !== 'NoSuchBucket') return null;
    throw new Error(`The file store answered ${method} with ${status} ${reason}`);
  }

  return {
    async put(key, content) {
      const length = Buffer.isBuffer(content) ? content.length : (await stat(content.path)).size;
      const body = (): Readable =>
        Buffer.isBuffer(content) ? Readable.from([content]) : createReadStream(content.path);
      (await send('PUT', key, { 'content-length': String(length) }, body))?.resume();
    },
    async read(key, range) {
      const body = await send('GET', key, range && { range: `bytes=${range.start}-${range.end}` });
      return body && { body, length: Number(body.headers['content-length']) };
    },
    async remove(key) {
      (await send('DELETE', key))?.resume();
    },
  };
}
