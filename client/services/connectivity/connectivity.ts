/** Whether the phone has a network connection. A connection does not prove a reachable server. */
export interface Connectivity {
  isOnline: () => Promise<boolean>;
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
