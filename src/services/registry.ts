import type { Services } from './types';

let currentServices: Services | undefined;

export function setServices(services: Services) {
  currentServices = services;
}

/** Returns the services that the entry point passed to `App`. */
export function getServices(): Services {
  if (!currentServices) throw new Error('getServices() was called before setServices()');
  return currentServices;
}
