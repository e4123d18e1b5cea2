export interface Network {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}
