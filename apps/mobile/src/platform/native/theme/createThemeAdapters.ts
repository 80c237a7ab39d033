import type { CoreAdapters } from '../../coreAdapters';
import type { ThemeAdapters } from '../../theme/themeAdapters';

export function createThemeAdapters(_core: CoreAdapters): ThemeAdapters {
  return {};
}
