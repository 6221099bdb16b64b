import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Stops them all when one ends or a signal arrives. Resolves with whether all ended well. */
export async function runTogether(children: ChildProcess[]): Promise<boolean> {
  const exits = children.map((child) => once(child, 'exit'));
  // The listeners stay on, since npm repeats a signal that the terminal has already sent.
  const signals = STOP_SIGNALS.map((name) => new Promise((resolve) => process.on(name, resolve)));
  await Promise.race([...exits, ...signals]);

  for (const child of children) child.kill();
  await Promise.all(exits);

  return children.every(({ exitCode }) => !exitCode);
}
