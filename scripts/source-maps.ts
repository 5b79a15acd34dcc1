import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted, root-relative paths of the modules in an `expo export` output. */
export function listBundledModules(exportDirectory: string): string[] {
  const sourceMapPaths = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.map'))
    .map((relativePath) => path.join(exportDirectory, relativePath));
  if (sourceMapPaths.length === 0) {
    throw new Error(`exportDirectory ${exportDirectory} contains no source map`);
  }
  const modulePaths = sourceMapPaths
    .flatMap(readSources)
    .map((source) => source.replace(/^\//, ''));
  return [...new Set(modulePaths)].sort();
}

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter((modulePath) => /^(dev|test)\//.test(modulePath));
}

function readSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources;
}
