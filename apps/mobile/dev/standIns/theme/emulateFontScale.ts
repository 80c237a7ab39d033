import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], span[style*="font-size"], input, textarea';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** Stands in for the phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const observer = new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>(TEXT_SELECTOR)
      .forEach((element) => scaleText(element, fontScale));
  });
  observer.observe(document.body, { childList: true, characterData: true, subtree: true });
}

function scaleText(element: HTMLElement, fontScale: number): void {
  for (const property of ['fontSize', 'lineHeight'] as const) {
    const isScaled = element.style[property].startsWith('calc');
    if (isScaled) continue;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style[property] = `calc(${getComputedStyle(element)[property]} * ${scale})`;
  }
}

/** The scaling props never reach the DOM, so they are read from the element's React fiber. */
function getMaxFontScale(element: HTMLElement): number {
  const hostFiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1] as Fiber | undefined;
  for (
    let fiber = hostFiber?.return;
    fiber && !(fiber.stateNode instanceof Element);
    fiber = fiber.return
  ) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}
