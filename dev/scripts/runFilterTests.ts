import { spawnSync } from 'node:child_process';

/** Runs the tests in test/filters and returns Playwright's exit code. */
export function runFilterTests(playwrightArguments: string[], environment: Record<string, string>): number {
  const command = [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config=test/filters',
    ...playwrightArguments,
  ];
  const { status } = spawnSync(process.execPath, command, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  return status ?? 1;
}
