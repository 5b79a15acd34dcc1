import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import * as path from 'node:path';
import { promisify } from 'node:util';

import type { BrowserContextOptions, Page } from 'playwright-core';

import { type PreviewParameters, toQueryString } from '../../dev/preview/preview-controls';
import { DEFAULT_NOW } from '../clock.fake';

import { launchChromium } from './chromium';

const PREVIEW_ROOT = path.resolve(__dirname, '../../dev/preview');
const DEFAULT_OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/preview');
/** A dev server may still have to bundle. */
const LAUNCH_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 60_000;

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

export interface OpenPreviewOptions extends BrowserContextOptions {
  /** `now` defaults to the tests' `DEFAULT_NOW`, and `billingDelayMs` to 0. */
  parameters?: PreviewParameters;
  /** Shows the phone frame and the dev panel. The app is then in `page.frames()[1]`. */
  hasFrame?: boolean;
}

export interface PreviewTab {
  page: Page;
  /** Uncaught exceptions and `console.error` messages. */
  pageErrors: string[];
  /** Reloads the page, which keeps the phone's data, and waits for the app. */
  relaunch(parameters?: PreviewParameters): Promise<void>;
  close(): Promise<void>;
}

export interface Preview {
  /** Opens a new phone, in a browser context of its own, and waits for the app's first frame. */
  openPreview(options?: OpenPreviewOptions): Promise<PreviewTab>;
  close(): Promise<void>;
}

/** Uses the server at PREVIEW_URL if it is set. Otherwise it builds the preview and serves it. */
export async function startPreviewServer(
  outputDirectory = DEFAULT_OUTPUT_DIRECTORY,
): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };
  await exportPreview(outputDirectory);
  return serveDirectory(outputDirectory);
}

/** Starts the server, as `startPreviewServer` does, and Chromium. */
export async function startPreview(outputDirectory?: string): Promise<Preview> {
  const server = await startPreviewServer(outputDirectory);
  const browser = await launchChromium();

  async function openPreview(options: OpenPreviewOptions = {}): Promise<PreviewTab> {
    const { parameters, hasFrame = false, ...contextOptions } = options;
    const context = await browser.newContext({
      viewport: hasFrame ? { width: 1280, height: 900 } : { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const pageErrors = collectPageErrors(page);

    async function launch(launchParameters?: PreviewParameters): Promise<void> {
      const query = toQueryString({ ...launchParameters, frame: hasFrame ? undefined : 'none' });
      await page.goto(new URL(query, server.url).href, { timeout: LAUNCH_TIMEOUT_MS });
      await page
        .waitForFunction('window.preview?.getState().isSplashVisible === false')
        .catch((cause: unknown) => {
          throw new Error(`The app did not start: ${pageErrors.join('\n')}`, { cause });
        });
    }

    await launch({ now: DEFAULT_NOW, billingDelayMs: 0, ...parameters });
    return { page, pageErrors, relaunch: launch, close: () => context.close() };
  }

  return {
    openPreview,
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

function collectPageErrors(page: Page): string[] {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // A missing attachment or thumbnail is a state of the app, although Chromium logs the 404.
    const isMissingAppFile = message.location().url.includes('/app-files/');
    if (message.type() === 'error' && !isMissingAppFile) pageErrors.push(message.text());
  });
  return pageErrors;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  const options = ['--platform', 'web', '--output-dir', path.resolve(outputDirectory)];
  const cliPath = require.resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [cliPath, 'export', ...options, PREVIEW_ROOT]);
}

async function serveDirectory(directory: string): Promise<PreviewServer> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const relativePath = pathname === '/' ? 'index.html' : pathname;
    const content = await readFile(path.join(directory, relativePath)).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(relativePath)] ?? 'application/octet-stream';
    response.writeHead(content ? 200 : 404, { 'Content-Type': contentType }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
