import { spawnSync } from 'node:child_process';

/** Returns the standard output. Throws with all output unless the status is an allowed one. */
export function runCommand(command, commandArguments, { allowedStatuses = [0], ...options } = {}) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: undefined,
    },
    ...options,
  });
  if (error) throw error;
  if (!allowedStatuses.includes(status)) {
    throw new Error(`${command} exited with status ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
