import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { VIEWPORT, type PageRequest, type SitePage } from './SitePage';

const SCRIPT_NONCE = 'documentStart';
const OFFLINE_POLICY = "default-src data: blob: 'unsafe-inline' 'unsafe-eval'";

async function sendCommand(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) {
    throw new Error(`${method} ${url} failed with ${value.error}: ${value.message}`);
  }
  return value;
}

/**
 * WebKitWebDriver can neither intercept requests nor add a document-start script. So each page comes from a
 * loopback server with the script as its first element, and the script sees a `location` with the site's host.
 */
export class WebKitPage implements SitePage {
  private hostname = '';
  private response = { body: '', policy: OFFLINE_POLICY };
  private sessionUrl = '';
  private totalScrollDistance = 0;
  private readonly server: Server = createServer((_request, response) => {
    const { body, policy } = this.response;
    response.writeHead(200, {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': policy,
    });
    response.end(body);
  });

  async connect(driverUrl: string) {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { sessionId } = await sendCommand('POST', `${driverUrl}/session`, { capabilities: {} });
    this.sessionUrl = `${driverUrl}/session/${sessionId}`;
    await this.postCommand('window/rect', VIEWPORT);
  }

  private postCommand(command: string, body: object) {
    return sendCommand('POST', `${this.sessionUrl}/${command}`, body);
  }

  private bindLocation(script: string): string {
    return `(location => {${script}})({
      hostname: ${JSON.stringify(this.hostname)},
      get pathname() { return location.pathname; },
      get search() { return location.search; },
    });`;
  }

  async open({ url, html, script, contentSecurityPolicy }: PageRequest) {
    const { hostname, pathname, search } = new URL(url);
    this.hostname = hostname;
    const scriptElement = `<script nonce="${SCRIPT_NONCE}">${this.bindLocation(script)}</script>`;
    this.response = {
      body: html.replace(/^(<!doctype html>)?/i, doctype => doctype + scriptElement),
      policy: contentSecurityPolicy
        ? `script-src 'nonce-${SCRIPT_NONCE}'; ${contentSecurityPolicy}`
        : OFFLINE_POLICY,
    };
    const { port } = this.server.address() as AddressInfo;
    await this.postCommand('url', { url: `http://127.0.0.1:${port}${pathname}${search}` });
  }

  async inject(script: string) {
    await this.postCommand('execute/sync', { script: this.bindLocation(script), args: [] });
  }

  evaluate: SitePage['evaluate'] = (callback, argument) =>
    this.postCommand('execute/sync', { script: `return (${callback})(arguments[0]);`, args: [argument] });

  async scrollDown(distance: number) {
    // A wheel event that arrives before the first frame is dropped.
    await this.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    // The driver scrolls by the difference from the previous action's delta, so it gets a running total.
    this.totalScrollDistance += distance;
    const origin = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };
    const action = { type: 'scroll', ...origin, deltaX: 0, deltaY: this.totalScrollDistance };
    await this.postCommand('actions', { actions: [{ type: 'wheel', id: 'wheel', actions: [action] }] });
  }

  async close() {
    await sendCommand('DELETE', this.sessionUrl);
    this.server.close();
  }
}
