import { spawnSync } from 'node:child_process';

const PLACEHOLDER_FEEDBACK_URL = 'https://feedback.invalid/feedback';

/** Runs a React Native CLI command and returns its standard output. Throws on a non-zero exit. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { status, signal, stdout } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...optionArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, FEEDBACK_URL: PLACEHOLDER_FEEDBACK_URL },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );

  if (status !== 0) {
    throw new Error(`react-native ${command} exited with ${status ?? signal}:\n${stdout}`);
  }
  return stdout;
}
