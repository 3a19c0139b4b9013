import type { ServerServices } from './services';

export interface RequestContext extends ServerServices {
  /** Read once, so that every rule in a request sees the same instant. */
  now: Date;
}

export interface Caller {
  uid: string;
  isAnonymous: boolean;
}

export interface CallerContext extends RequestContext {
  caller: Caller;
}

export function createContext(services: ServerServices): RequestContext {
  return { ...services, now: services.clock.getCurrentTime() };
}
