import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { reasonOf, SetupError } from '../../core/startup';
import type { FileStore } from './file-store';

export const FolderSettings = z.object({ FILES_FOLDER: z.string().default('.data/files') });

export async function folderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw new SetupError(`FILES_FOLDER cannot be used: ${reasonOf(error)}.`);
  });
  // Names begin with random hex digits, which spreads them over 256 subfolders.
  const pathOf = (name: string): string => path.join(folder, name.slice(0, 2), name);

  return {
    async write(name, bytes) {
      await mkdir(path.dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), bytes, { flush: true });
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
