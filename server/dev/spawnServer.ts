import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  child: ChildProcess;
  url: string;
  /** Sends `signal` and resolves with the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a Node program whose first line of output is JSON with its `port`. */
export async function spawnServer(
  nodeArguments: string[],
  settings: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const lines = createInterface(child.stdout);
  const [firstLine] = (await Promise.race([once(lines, 'line'), once(lines, 'close')])) as [string?];
  lines.close();
  child.stdout.resume();
  const { port } = JSON.parse(firstLine ?? '{}') as { port?: number };
  if (!port) {
    throw new Error(`The server did not start: ${firstLine}`);
  }
  return {
    child,
    url: `http://127.0.0.1:${port}`,
    async kill(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
