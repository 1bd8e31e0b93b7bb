// Plain JavaScript without dependencies, because it runs before any are installed.
import console from 'node:console';
import { existsSync } from 'node:fs';
import process from 'node:process';

if (!existsSync('node_modules')) {
  console.error("The feedback server's packages are not installed. Run: npm ci --prefix server");
  process.exitCode = 1;
}
