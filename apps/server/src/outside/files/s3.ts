import { buffer } from 'node:stream/consumers';
import { Client, S3Error } from 'minio';
import * as z from 'zod';
import { HttpUrl } from '../../core/settings';
import { reasonOf, SetupError } from '../../core/startup';
import type { FileStore } from './file-store';

export const S3Settings = z.object({
  S3_URL: HttpUrl,
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
});

export async function s3Store(settings: z.output<typeof S3Settings>): Promise<FileStore> {
  const { hostname, port, protocol } = new URL(settings.S3_URL);
  const bucket = settings.S3_BUCKET;
  const client = new Client({
    endPoint: hostname,
    port: Number(port) || undefined,
    useSSL: protocol === 'https:',
    region: settings.S3_REGION,
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
  });

  const problem = await client
    .bucketExists(bucket)
    .then((exists) => !exists && 'it does not exist', reasonOf);
  if (problem)
    throw new SetupError(`Cannot use the bucket ${bucket} at ${settings.S3_URL}: ${problem}.`);

  return {
    async write(name, bytes) {
      await client.putObject(bucket, name, bytes);
    },
    read: (name) =>
      client.getObject(bucket, name).then(buffer, (error: unknown) => {
        if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
        throw error;
      }),
    remove: (name) => client.removeObject(bucket, name),
  };
}
