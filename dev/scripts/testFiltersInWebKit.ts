import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { runFilterTests } from './runFilterTests';

const DRIVER_START_TIMEOUT_MS = 20_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function testFiltersInWebKit(): Promise<number> {
  const port = await findFreePort();
  const driverUrl = `http://127.0.0.1:${port}`;
  const driver = spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], { stdio: 'ignore' });
  await once(driver, 'spawn');
  try {
    await expect(() => fetch(`${driverUrl}/status`)).toPass({ timeout: DRIVER_START_TIMEOUT_MS });
    // The driver serves one session at a time.
    return runFilterTests(['--workers=1', ...process.argv.slice(2)], { WEBKIT_DRIVER_URL: driverUrl });
  } finally {
    driver.kill();
  }
}

testFiltersInWebKit().then(
  exitCode => (process.exitCode = exitCode),
  error => {
    console.error(error);
    console.error('Install webkit2gtk-driver and xvfb, then run: xvfb-run -a npm run test:webkit');
    process.exitCode = 1;
  },
);
