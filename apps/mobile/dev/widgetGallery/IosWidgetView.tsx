import type { WidgetEnvironment } from 'expo-widgets';
import { createElement, type ElementType, type ReactElement, type ReactNode } from 'react';

import type { WidgetData } from '../../src/domain/widgets/widgetData';
import { radii } from '../../src/theme/tokens';
import { useAppTheme } from '../../src/theme/useAppTheme';
import { renderIosWidget } from '../../src/widgets/ios/renderIosWidget';
import { WIDGET_THEMES } from '../../src/widgets/widgetTheme';
import { SWIFT_UI_STAND_INS } from './swiftUiStandIns';

/** In points, on a screen of 390 by 844. */
const FAMILY_SIZES = {
  systemSmall: { width: 158, height: 158 },
  systemMedium: { width: 338, height: 158 },
  systemLarge: { width: 338, height: 354 },
};

export type IosWidgetFamily = keyof typeof FAMILY_SIZES;

function createJsxElement(
  type: ElementType,
  { children, ...props }: { children?: ReactNode },
): ReactElement {
  return createElement(type, props, ...[children].flat(2));
}

const RUNTIME_GLOBALS = {
  ...SWIFT_UI_STAND_INS,
  _jsx: createJsxElement,
  _jsxs: createJsxElement,
  _jsxDEV: createJsxElement,
  _jsxFileName: 'widget',
};

/** Evaluated apart from its module, as in the widget extension, so an outside reference throws. */
const evaluateLayout = new Function(
  ...Object.keys(RUNTIME_GLOBALS),
  `return ${String(renderIosWidget)}`,
) as (...globals: unknown[]) => typeof renderIosWidget;

interface IosWidgetViewProps {
  label: string;
  data: WidgetData;
  family: IosWidgetFamily;
}

export function IosWidgetView({ label, data, family }: IosWidgetViewProps): ReactElement {
  const environment: WidgetEnvironment = {
    date: new Date(),
    widgetFamily: family,
    colorScheme: useAppTheme().scheme,
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 0, bottom: 0, leading: 0, trailing: 0 },
    configuration: undefined,
  };
  const renderLayout = evaluateLayout(...Object.values(RUNTIME_GLOBALS));
  return (
    <div
      role="group"
      aria-label={label}
      style={{
        ...FAMILY_SIZES[family],
        display: 'flex',
        overflow: 'hidden',
        borderRadius: radii.sheet,
      }}
    >
      {renderLayout({ data, themes: WIDGET_THEMES }, environment)}
    </div>
  );
}
