import { createContext } from 'react';

import type { Unsubscribe } from '../domain/utils/eventEmitter';

/** Registers an open sheet with the `SheetProvider`, and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<(() => Unsubscribe) | null>(null);
