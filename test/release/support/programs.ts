import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { vi } from 'vitest';

export const run = promisify(execFile);

const running = new Set();

/** Starts a program in a process group of its own, and waits until it listens on the port. */
export async function startProgram(command, args, { port, ...options } = {}) {
  const child = spawn(command, args, { ...options, detached: true });
  const exited = once(child, 'close');
  const program = {
    output: '',
    exited,
    signal(name) {
      if (running.has(program)) process.kill(-child.pid, name);
      return exited;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (program.output += text));
  await once(child, 'spawn');
  running.add(program);
  child.on('close', () => running.delete(program));

  if (port) {
    await waitUntil(() => probePort(port)).catch(() => {
      throw new Error(`${command} did not start:\n${program.output.slice(-2000)}`);
    });
  }
  return program;
}

/** Rejects if nothing listens on the loopback `port`. */
export async function probePort(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

export function waitUntil(attempt, timeout = 60_000) {
  return vi.waitFor(attempt, { timeout, interval: 100 });
}

export function stopPrograms() {
  return Promise.all([...running].map((program) => program.signal('SIGKILL')));
}
