import { fileURLToPath } from 'node:url';

// This file sits directly in src/, and its bundle directly in dist/, so the paths hold for both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_FOLDER = fileURLToPath(new URL('../../console/dist', import.meta.url));
