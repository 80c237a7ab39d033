import type { ReactElement } from 'react';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { IconButtonFace, type IconButtonFaceProps } from './IconButtonFace';

interface IconButtonProps extends IconButtonFaceProps, Omit<AppPressableProps, 'children'> {
  /** The accessible name. */
  label: string;
}

export function IconButton({
  label,
  icon,
  variant,
  iconColour,
  circleColour,
  iconSize,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <AppPressable aria-label={label} {...pressableProps}>
      <IconButtonFace
        icon={icon}
        variant={variant}
        iconColour={iconColour}
        circleColour={circleColour}
        iconSize={iconSize}
      />
    </AppPressable>
  );
}
