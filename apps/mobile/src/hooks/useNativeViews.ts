import { createContext, useContext } from 'react';

import type { NativeViews } from '../platform/nativeViews';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = useContext(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews was called outside NativeViewsContext');
  return nativeViews;
}
