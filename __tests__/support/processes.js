import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { requestsTo } from './databases.js';
import { onTeardown } from './teardown.js';

const CLI = path.join(import.meta.dirname, '../../backend/cli.js');

/** Runs Node with only the settings given. `printed(pattern)` waits for output. */
export function startNode(t, args, env) {
  const given = Object.entries(env).filter(([, value]) => value !== undefined);
  const child = spawn(process.execPath, args, {
    env: Object.fromEntries(given),
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  async function printed(pattern) {
    while (!pattern.test(output)) {
      const outcome = await Promise.race([once(child.stdout, 'data'), ended]);
      if (outcome.output !== undefined)
        throw new Error(`It ended early:\n${output}`);
    }
    return pattern.exec(output);
  }

  function kill(signal) {
    child.kill(signal);
    return ended;
  }
  onTeardown(t, () => kill('SIGKILL'));
  return { printed, kill, ended };
}

export const runCommand = (t, args, env) =>
  startNode(t, [CLI, ...args], env).ended;

export async function startServerProcess(t, verb, env) {
  const running = startNode(t, [CLI, verb], { ...env, PORT: '0' });
  const [url] = await running.printed(/http:\/\/\S+(?=\n)/);
  return { ...running, url, request: requestsTo(url) };
}

/**
 * A loopback relay to the test database. `cut` refuses connections, `silence`
 * leaves them open and unanswered, and `restore` serves new ones again.
 */
export async function startRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isSilent = false;
  const relay = net.createServer(client => {
    const database = net.connect(target);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy());
      if (!isSilent) from.pipe(to);
    }
  });
  const open = port => once(relay.listen(port, '127.0.0.1'), 'listening');
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  function silence() {
    isSilent = true;
    for (const socket of sockets) socket.unpipe();
  }
  async function restore() {
    isSilent = false;
    if (!relay.listening) await open(Number(url.port));
  }
  await open(0);
  onTeardown(t, cut);
  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, cut, silence, restore };
}
