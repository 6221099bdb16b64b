/** Runs `task` once for all who ask before it starts, and never twice at the same time. */
export function oneAtATime<Outcome>(task: () => Promise<Outcome>): () => Promise<Outcome> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Outcome> | undefined;

  function start(): Promise<Outcome> {
    waiting = undefined;
    return task();
  }

  return () => {
    waiting ??= latest.then(start, start);
    latest = waiting;
    return waiting;
  };
}
