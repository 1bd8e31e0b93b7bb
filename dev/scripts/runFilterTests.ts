import { spawnSync } from 'node:child_process';

/** Runs Playwright's `filters` project and returns its exit code. */
export function runFilterTests(playwrightArguments: string[], environment: Record<string, string>): number {
  const command = [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=filters',
    ...playwrightArguments,
  ];
  const { status } = spawnSync(process.execPath, command, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  return status ?? 1;
}
