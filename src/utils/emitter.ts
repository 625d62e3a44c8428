export interface Emitter {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  notifyListeners(): void;
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}
