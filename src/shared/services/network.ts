export interface Network {
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
