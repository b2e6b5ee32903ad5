import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const URL_PATTERN = /^Trundle preview: (\S+)/;

export interface PreviewProcess {
  url: string;
  stopPreview(): Promise<void>;
}

/** Runs the script of `npm run dev`. Rejects with its error output if it exits before it is ready. */
export async function spawnPreview(environment: Record<string, string>): Promise<PreviewProcess> {
  const scriptPath = require.resolve('../dev/server/startPreview.ts');
  const child = spawn(process.execPath, [require.resolve('tsx/cli'), scriptPath], {
    env: { ...process.env, ...environment },
  });
  const errorOutput = text(child.stderr);
  const closeEvent = once(child, 'close');

  async function stopPreview(): Promise<void> {
    child.kill();
    await closeEvent;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = URL_PATTERN.exec(line)?.[1];
    if (url !== undefined) {
      return { url, stopPreview };
    }
  }
  throw new Error((await errorOutput).trim());
}
