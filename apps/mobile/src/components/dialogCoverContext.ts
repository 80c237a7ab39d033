import { createContext, type ReactNode } from 'react';

/** Drawn over every dialog. A dialog has its own window, which no view of the app can cover. */
export const DialogCoverContext = createContext<ReactNode>(null);
