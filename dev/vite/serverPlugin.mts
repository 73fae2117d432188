import {type ChildProcess, fork} from 'node:child_process';
import path from 'node:path';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';

const API_PATH = '/api';

/**
 * With DATABASE_URL, runs dev/server and proxies API_PATH to it. The preview reads that path from
 * `import.meta.env.SERVER_URL`, which is empty without a server.
 */
export function createServerPlugin(): Plugin {
  const hasDatabase = Boolean(process.env.DATABASE_URL);
  const define = {
    'import.meta.env.SERVER_URL': JSON.stringify(hasDatabase ? API_PATH : ''),
  };
  let serverProcess: ChildProcess | undefined;

  function stopOnClose({httpServer}: ViteDevServer | PreviewServer): void {
    httpServer?.once('close', () => serverProcess?.kill());
  }

  return {
    name: 'platebook-server',
    async config(_config, {command}) {
      if (command === 'build') {
        return {define};
      }
      if (!hasDatabase) {
        console.log(
          'DATABASE_URL is not set, so the preview uses the in-memory backend.',
        );
        return {define};
      }

      serverProcess = fork(
        path.join(import.meta.dirname, '../server/main.ts'),
        {
          execArgv: ['--import', 'tsx'],
          env: {
            LOG_LEVEL: 'warn',
            ...process.env,
            HOST: '127.0.0.1',
            PORT: '0',
          },
        },
      );
      const proxy = {
        [`${API_PATH}/`]: {
          target: await waitForServerUrl(serverProcess),
          rewrite: (url: string) => url.slice(API_PATH.length),
        },
      };
      return {define, server: {proxy}};
    },
    configureServer: stopOnClose,
    configurePreviewServer: stopOnClose,
  };
}

function waitForServerUrl(serverProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    serverProcess.once('message', url => resolve(String(url)));
    serverProcess.once('exit', () =>
      reject(
        new Error(
          'The server did not start. Correct DATABASE_URL, or unset it to use the in-memory backend.',
        ),
      ),
    );
  });
}
