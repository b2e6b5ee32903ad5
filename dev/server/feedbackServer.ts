import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { PROJECT_ROOT } from './metroConfig';

const LISTENING_PATTERN = /Server listening at (http:\/\/[\d.:]+)/;

/** Resolves the origin of a feedback server that runs until this process exits. */
export function startFeedbackServer(): Promise<string> {
  const child = spawn(process.execPath, [require.resolve('tsx/cli'), 'server/main.ts'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => child.kill());

  return new Promise((resolve, reject) => {
    child.on('exit', code => reject(new Error(`the feedback server exited with code ${code}`)));
    createInterface({ input: child.stdout }).on('line', line => {
      const origin = LISTENING_PATTERN.exec(line)?.[1];
      if (origin !== undefined) {
        resolve(origin);
      }
    });
  });
}
