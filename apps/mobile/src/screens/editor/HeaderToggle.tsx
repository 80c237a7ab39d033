import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { IconComponent } from '../../components/icons';
import type { NoteColour } from '../../domain/note/noteStyle';
import { getChipColour } from '../../theme/notePalettes';
import { useAppTheme } from '../../theme/useAppTheme';

interface HeaderToggleProps {
  icon: IconComponent;
  label: string;
  isActive: boolean;
  noteColour: NoteColour;
  onPress(): void;
}

/** Takes its active tint from the note, because the accent colour clashes with most note colours. */
export function HeaderToggle({
  isActive,
  noteColour,
  ...buttonProps
}: HeaderToggleProps): ReactElement {
  const palette = useAppTheme().notePalettes[noteColour];
  return (
    <IconButton
      aria-selected={isActive}
      iconColour={isActive ? palette.foreground : undefined}
      circleColour={isActive ? getChipColour(palette) : undefined}
      {...buttonProps}
    />
  );
}
