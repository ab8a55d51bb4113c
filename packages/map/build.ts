import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { FeatureCollection } from 'geojson';
import { pageDocument, type EmbeddedLayer } from './src/document';
import { sheetsOf } from './src/sheets';

const ROOT = dirname(fileURLToPath(import.meta.url));
const DATA = join(ROOT, 'data');
const PAGE = join(ROOT, 'dist/page.html');

async function bundle(): Promise<{ script: string; style: string }> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['src/page/main.ts'],
    outdir: 'dist',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome90', 'ios16'],
    // Leaflet's style sheet names pictures for controls that the page does not use.
    loader: { '.png': 'empty', '.svg': 'text', '.woff2': 'dataurl' },
  });
  const output = (ending: string): string =>
    outputFiles.find((file) => file.path.endsWith(ending))!.text;
  return { script: output('.js'), style: output('.css') };
}

async function readLayer(file: string): Promise<EmbeddedLayer> {
  const data = JSON.parse(await readFile(join(DATA, file), 'utf8')) as FeatureCollection;
  return { name: basename(file, '.geojson'), sheets: sheetsOf(data) };
}

/** An untouched file wakes no watcher, and the rename keeps a reader from seeing half a page. */
async function writeIfChanged(path: string, content: string): Promise<void> {
  if (existsSync(path) && (await readFile(path, 'utf8')) === content) return;
  const draft = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, content);
  await rename(draft, path);
}

const files = (await readdir(DATA)).filter((file) => file.endsWith('.geojson')).sort();
const [{ script, style }, ...layers] = await Promise.all([bundle(), ...files.map(readLayer)]);
await writeIfChanged(PAGE, pageDocument(script, style, layers));
