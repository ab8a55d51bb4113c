import { exec } from 'node:child_process';
import { promisify } from 'node:util';

/** The server hands out the console's build, in development as in production. */
export async function buildConsole(): Promise<void> {
  await promisify(exec)('npm run build --workspace @qaris/console', {
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
