import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../dev/startLocalServer.js';

/** Forwards to the database, so that a test can make it unreachable without stopping PostgreSQL. */
export async function startTcpProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;
  const proxy = createServer(socket => {
    if (!isReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${(proxy.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    disconnect() {
      isReachable = false;
      sockets.forEach(socket => socket.destroy());
    },
    reconnect() {
      isReachable = true;
    },
  };
}
