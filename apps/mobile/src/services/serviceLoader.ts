import type { Adapters } from '../platform/adapters';
import { createServices, type Services } from './createServices';

/**
 * The app, the widgets and the background task can run in one JavaScript runtime, where they must
 * share one database connection. A failed load is tried again on the next call.
 */
export function createServiceLoader(
  createAdapters: () => Promise<Adapters>,
): () => Promise<Services> {
  let services: Promise<Services> | null = null;
  return () => {
    services ??= createAdapters()
      .then(createServices)
      .catch((error: unknown) => {
        services = null;
        throw error;
      });
    return services;
  };
}
