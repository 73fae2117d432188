import {existsSync} from 'node:fs';
import path from 'node:path';
import type {LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {executablePath: findChromiumPath()};
}
