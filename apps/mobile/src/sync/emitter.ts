export interface Subscribable<Event> {
  /** Returns the function that ends the subscription. */
  subscribe: (listener: (event: Event) => void) => () => void;
}

export interface Emitter<Event> extends Subscribable<Event> {
  emit: (event: Event) => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();

  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
