import path from 'node:path';

// The production build keeps these paths relative to the bundle.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'db', 'migrations');
export const CONTENT_DIRECTORY = path.join(__dirname, '..', 'content');
