import path from 'node:path';

export const CACHE_DIRECTORY = path.join(__dirname, '../../.cache/fit');
