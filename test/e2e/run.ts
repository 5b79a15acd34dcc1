import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import * as path from 'node:path';

import { startPreviewServer } from './preview';

/** Returns every test file, or those whose name contains one of `filters`. */
function listTestFiles(filters: string[]): string[] {
  const fileNames = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter(
      (name) => !filters.length || filters.some((text) => name.includes(path.basename(text))),
    );
  if (fileNames.length === 0) throw new Error(`No test file matches [${filters.join(', ')}]`);
  return fileNames.map((name) => path.join(__dirname, name));
}

async function runTests(): Promise<void> {
  const testFiles = listTestFiles(process.argv.slice(2));
  const server = await startPreviewServer();
  const options = ['--import', 'tsx', '--test', '--test-reporter=spec', '--test-concurrency=2'];
  const testProcess = spawn(process.execPath, [...options, ...testFiles], {
    stdio: 'inherit',
    env: { ...process.env, PREVIEW_URL: server.url },
  });
  const [exitCode] = await once(testProcess, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 1;
}

void runTests();
