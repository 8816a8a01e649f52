import { spawn } from 'node:child_process';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import pLimit from 'p-limit';
import { vi } from 'vitest';

import { startLoopbackServer } from '@/dev/automation/staticServer';
import { PAGE_READY_MESSAGE } from '@/webview/shared/protocol';

const POLL_INTERVAL_MS = 20;

/** Runs in the page. Delivers `messages` as iOS does, and returns those that the page has posted. */
function exchangeMessages(messages) {
  window.postedMessages ??= [];
  window.ReactNativeWebView ??= { postMessage: (message) => window.postedMessages.push(message) };
  for (const data of messages) window.dispatchEvent(new MessageEvent('message', { data }));
  return window.postedMessages.splice(0);
}

/** Starts WebKitGTK through its WebDriver server, with the file access that the iOS WebView has. */
export async function startWebKit() {
  const { url, stopServer } = await startLoopbackServer(() => undefined);
  stopServer();
  const driver = spawn('WebKitWebDriver', [`--port=${new URL(url).port}`], { stdio: 'ignore' });
  const enqueueTask = pLimit(1);

  function sendCommand(path, body, method = 'POST') {
    return enqueueTask(async () => {
      const response = await fetch(`${url}/session${path}`, { method, body: JSON.stringify(body) });
      const { value } = await response.json();
      if (!response.ok) throw new Error(`WebDriver ${path} failed: ${value.error}: ${value.message}`);
      return value;
    });
  }

  await vi.waitFor(() => fetch(`${url}/status`), { timeout: 10_000 });
  const args = ['--automation', '--allow-file-access-from-file-urls=true'];
  const { sessionId } = await sendCommand('', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': { args } } },
  });
  const runScript = (script, ...scriptArgs) =>
    sendCommand(`/${sessionId}/execute/sync`, {
      script: `return (${script})(...arguments)`,
      args: scriptArgs,
    });

  /** Loads `uri` and relays messages between it and `connection` until the returned function is called. */
  async function connectPage(uri, connection) {
    await sendCommand(`/${sessionId}/url`, { url: uri });
    const pendingMessages = [];
    const receiveMessage = (message) =>
      connection.receiveMessage(message, (reply) => pendingMessages.push(reply));
    let isConnected = true;

    async function relayMessages() {
      // The page's own ready message is ignored, because it usually precedes the installation of the bridge.
      receiveMessage(PAGE_READY_MESSAGE);
      while (isConnected) {
        const messages = await runScript(exchangeMessages, pendingMessages.splice(0));
        messages.filter((message) => message !== PAGE_READY_MESSAGE).forEach(receiveMessage);
        await waitForTimeout(POLL_INTERVAL_MS);
      }
      connection.resetPage();
    }

    const relay = relayMessages();
    return function disconnectPage() {
      isConnected = false;
      return relay;
    };
  }

  /** Presses the mouse at the first of `points` and releases it at the last. */
  function dragMouse(...points) {
    const [firstMove, ...otherMoves] = points.map(({ x, y }) => ({
      type: 'pointerMove',
      x: Math.round(x),
      y: Math.round(y),
    }));
    const actions = [
      firstMove,
      { type: 'pointerDown', button: 0 },
      ...otherMoves,
      { type: 'pointerUp', button: 0 },
    ];
    return sendCommand(`/${sessionId}/actions`, { actions: [{ type: 'pointer', id: 'mouse', actions }] });
  }

  async function stopWebKit() {
    await sendCommand(`/${sessionId}`, undefined, 'DELETE').finally(() => driver.kill());
  }

  return { runScript, connectPage, dragMouse, stopWebKit };
}
