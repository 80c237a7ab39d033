import type { HTMLAttributes } from 'react';

import { APP_LINK_PREFIX } from '../../src/domain/appLinks';

/** A click loads the app at `link`, like a cold start from the home screen. */
export function getLinkAttributes(
  link: string | undefined,
  label?: string,
): HTMLAttributes<HTMLElement> {
  if (link === undefined) return {};
  return {
    role: 'link',
    'aria-label': label,
    onClick(event) {
      event.stopPropagation();
      location.assign(link.replace(APP_LINK_PREFIX, '/'));
    },
  };
}
