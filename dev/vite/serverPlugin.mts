import path from 'node:path';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {forkServer, type ServerProcess} from '../server/forkServer.mts';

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
  let server: ServerProcess | undefined;

  function stopOnClose({httpServer}: ViteDevServer | PreviewServer): void {
    httpServer?.once('close', () => server?.childProcess.kill());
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

      server = await forkServer(
        path.join(import.meta.dirname, '../server/main.ts'),
        process.env,
      );
      const proxy = {
        [`${API_PATH}/`]: {
          target: server.url,
          rewrite: (url: string) => url.slice(API_PATH.length),
        },
      };
      return {define, server: {proxy}};
    },
    configureServer: stopOnClose,
    configurePreviewServer: stopOnClose,
  };
}
