import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';

import type { FormatState } from '../../platform/richTextEditor';

interface FormatStateControl {
  /** Null while the user is not editing the body. */
  formatState: FormatState | null;
  updateFormatState(state: FormatState): void;
  clearFormatState(): void;
}

/** Losing focus does not clear the state, because the format bar's link dialog takes the focus. */
export function useFormatState(): FormatStateControl {
  const [formatState, setFormatState] = useState<FormatState | null>(null);

  const updateFormatState = useCallback((newState: FormatState) => {
    setFormatState((state) =>
      (state || newState.isFocused) && !isEqual(state, newState) ? newState : state,
    );
  }, []);
  const clearFormatState = useCallback(() => setFormatState(null), []);

  return { formatState, updateFormatState, clearFormatState };
}
