import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './run-expo';

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) => {
    const directory = path.join(parentDirectory, name);
    return name.startsWith('@') ? listPackageDirectories(directory) : [directory];
  });
}

/** Reads the files matching `fileNamePattern` below `subdirectory` of every installed package. */
export function readLibraryFiles(subdirectory: string, fileNamePattern: RegExp): string[] {
  return ['node_modules', 'modules']
    .flatMap((name) => listPackageDirectories(path.join(REPOSITORY_ROOT, name)))
    .map((packageDirectory) => path.join(packageDirectory, subdirectory))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((relativePath) => fileNamePattern.test(path.basename(relativePath)))
        .map((relativePath) => readFileSync(path.join(directory, relativePath), 'utf8')),
    );
}
