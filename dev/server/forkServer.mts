import {type ChildProcess, fork} from 'node:child_process';

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
}

/** Runs an entry point on a free loopback port. The entry point must send its URL as a message. */
export function forkServer(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const childProcess = fork(entryPath, {
    execArgv: ['--import', 'tsx'],
    env: {LOG_LEVEL: 'warn', ...environment, HOST: '127.0.0.1', PORT: '0'},
  });
  return new Promise((resolve, reject) => {
    childProcess.once('message', url =>
      resolve({url: String(url), childProcess}),
    );
    childProcess.once('exit', () =>
      reject(new Error('The server did not start. Check DATABASE_URL.')),
    );
  });
}
