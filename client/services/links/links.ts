/** The links with which other apps open this one. */
export interface Links {
  /** Reports each link once, the launch link included. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}
