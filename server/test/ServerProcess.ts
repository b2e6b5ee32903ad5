import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import path from 'node:path';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

// The flags of `npm run server`.
const NODE_FLAGS = ['--max-old-space-size=256', '--require', 'tsx/cjs'];

/** A Node.js child process that runs a TypeScript server on a free port of the default host. */
export class ServerProcess {
  stdout = '';
  stderr = '';
  private hasExited = false;
  private readonly child: ChildProcessWithoutNullStreams;

  /** Paths in `nodeArguments` are relative to the project directory. */
  constructor(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
    this.child = spawn(process.execPath, [...NODE_FLAGS, ...nodeArguments], {
      cwd: PROJECT_DIRECTORY,
      env: { PORT: '0', ...environment },
    });
    this.child.stdout.setEncoding('utf8').on('data', chunk => (this.stdout += chunk));
    this.child.stderr.setEncoding('utf8').on('data', chunk => (this.stderr += chunk));
    this.child.on('close', () => (this.hasExited = true));
  }

  async waitForUrl(): Promise<string> {
    await waitUntil(() => this.hasExited || LISTENING_PATTERN.test(this.stdout));
    const url = LISTENING_PATTERN.exec(this.stdout)?.[1];
    if (url === undefined) {
      throw new Error(`Server exited before listening: ${this.stderr}`);
    }
    return url;
  }

  /** Resolves with the exit code, or null if a signal terminated the process. */
  async waitForExit(): Promise<number | null> {
    await waitUntil(() => this.hasExited);
    return this.child.exitCode;
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }

  stop(signal: NodeJS.Signals): Promise<number | null> {
    this.sendSignal(signal);
    return this.waitForExit();
  }
}
