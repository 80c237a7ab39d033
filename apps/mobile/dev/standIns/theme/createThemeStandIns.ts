import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { ThemeAdapters } from '../../../src/platform/theme/themeAdapters';

export function createThemeStandIns(_core: CoreAdapters): ThemeAdapters {
  return {};
}
