import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a shell command with its output shown, and throws if it fails. */
export async function run(command: string, environment: Record<string, string> = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
  const [code] = (await once(spawn(command, { shell: true, stdio: 'inherit', env }), 'exit')) as [
    number,
  ];
  if (code !== 0) throw new Error(`\`${command}\` failed`);
}
