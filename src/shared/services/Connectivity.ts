export interface Connectivity {
  /** Reports whether the device has a network, now and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
