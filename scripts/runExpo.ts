import { spawnSync } from 'node:child_process';

export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's CLI offline and waits for it. Prints nothing; a failure throws with the output. */
export function runExpo(args: string[], workingDirectory: string): void {
  const { error, signal, status, stderr, stdout } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd: workingDirectory,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (error) throw error;
  if (status !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with ${status ?? signal}\n${stdout}${stderr}`);
  }
}
