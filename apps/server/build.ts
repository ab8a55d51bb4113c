import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The workspace's packages are TypeScript source, so they go in. Libraries stay installed.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@qaris/')),
});
