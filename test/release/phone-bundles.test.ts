import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../../dev/server/expo';

beforeAll(async () => {
  // Hermes's compiler is not built for Linux on Arm.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const [code] = await once(
    runExpo('phone', ['export', '--source-maps', ...format], 'https://api.example.com'),
    'exit',
  );
  expect(code).toBe(0);
});

test.each(['ios', 'android'])(
  'the %s bundle holds the app, and nothing from dev/ or test/',
  async (platform) => {
    const folder = `apps/mobile/dist/_expo/static/js/${platform}`;
    const map = (await readdir(folder)).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(`${folder}/${map}`, 'utf8'));
    const ours = sources.filter((source) => !source.includes('node_modules'));

    expect(ours).toContainEqual(expect.stringContaining('src/native/device.ts'));
    expect(ours).toContainEqual(expect.stringContaining('src/pages/HomePage.tsx'));
    expect(ours.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);
  },
);

test.each(['ios', 'android'])('the %s bundle is at most 6 MB', async (platform) => {
  const { fileMetadata } = JSON.parse(await readFile('apps/mobile/dist/metadata.json', 'utf8'));
  const { size } = await stat(`apps/mobile/dist/${fileMetadata[platform].bundle}`);

  expect(size).toBeLessThanOrEqual(6_000_000);
});
