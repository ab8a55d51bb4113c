import { mkdir, writeFile } from 'node:fs/promises';
import getPort from 'get-port';
import { Client } from 'minio';
import { startProgram, waitUntil } from './programs';

const KEYS = { accessKey: 'qaris', secretKey: 'seaweed-secret' };

export async function startSeaweedFs(folder) {
  await mkdir(`${folder}/seaweed`);
  await writeFile(
    `${folder}/s3.json`,
    JSON.stringify({ identities: [{ name: 'qaris', credentials: [KEYS], actions: ['Admin'] }] }),
  );
  const port = await getPort();
  const flags = {
    dir: `${folder}/seaweed`,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 20,
    s3: true,
    's3.config': `${folder}/s3.json`,
    's3.port': port,
    's3.port.iceberg': 0,
  };
  for (const name of ['master.port', 'volume.port', 'filer.port']) flags[name] = await getPort();
  for (const part of ['master', 'volume', 'filer', 's3'])
    flags[`${part}.port.grpc`] = await getPort();
  await startProgram(
    'weed',
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    // weed writes its log files to TMPDIR.
    { port, env: { ...process.env, TMPDIR: folder } },
  );

  const client = new Client({ endPoint: '127.0.0.1', port, useSSL: false, ...KEYS });
  await waitUntil(() => client.makeBucket('photos'));
  await waitUntil(() => client.putObject('photos', 'ready', 'yes'));
  return {
    S3_URL: `http://127.0.0.1:${port}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY: KEYS.accessKey,
    S3_SECRET_KEY: KEYS.secretKey,
  };
}
