import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentModules, listBundledModules } from '../../scripts/source-maps';

let exportDirectory: string;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'paperdue-export-'));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

function writeSourceMap(platform: string, sources: string[]): void {
  mkdirSync(path.join(exportDirectory, platform));
  writeFileSync(path.join(exportDirectory, platform, 'index.hbc.map'), JSON.stringify({ sources }));
}

describe('listBundledModules', () => {
  it('merges the sources of every platform into root-relative paths', () => {
    writeSourceMap('ios', ['/index.ts', '/src/App.tsx']);
    writeSourceMap('android', ['/index.ts', '/dev/billing.fake.ts']);

    expect(listBundledModules(exportDirectory)).toEqual([
      'dev/billing.fake.ts',
      'index.ts',
      'src/App.tsx',
    ]);
  });

  it('throws when the export has no source map', () => {
    expect(() => listBundledModules(exportDirectory)).toThrow('no source map');
  });
});

describe('findDevelopmentModules', () => {
  it('finds modules in dev/ and test/', () => {
    const modulePaths = ['dev/billing.fake.ts', 'test/scheduler.fake.ts'];

    expect(findDevelopmentModules([...modulePaths, 'src/App.tsx'])).toEqual(modulePaths);
  });

  it("ignores a library's directory of the same name", () => {
    expect(findDevelopmentModules(['node_modules/library/dev/index.js'])).toEqual([]);
  });
});
