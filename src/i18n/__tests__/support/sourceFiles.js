import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../../..');

/** Returns { filePath, source } for each non-test file under directory that has extension. */
export function readSourceFiles(directory, extension) {
    return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true })
        .filter(name => name.endsWith(extension) && !name.includes('__tests__'))
        .map(name => path.join(directory, name))
        .map(filePath => ({
            filePath,
            source: readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8'),
        }));
}

/** Returns the distinct values of the first capture group of pattern in files. */
export function findCaptures(files, pattern) {
    const matches = files.flatMap(({ source }) => [...source.matchAll(pattern)]);
    return [...new Set(matches.map(([, capture]) => capture))];
}
