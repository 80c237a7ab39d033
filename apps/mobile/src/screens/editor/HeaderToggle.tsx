import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { IconComponent } from '../../components/icons';
import type { NoteColour } from '../../domain/note/noteStyle';
import { applyOpacity } from '../../theme/colourMath';
import { radii } from '../../theme/tokens';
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
  const { foreground } = useAppTheme().notePalettes[noteColour];
  return (
    <IconButton
      aria-selected={isActive}
      iconColour={isActive ? foreground : undefined}
      style={
        isActive && { borderRadius: radii.pill, backgroundColor: applyOpacity(foreground, 0.16) }
      }
      {...buttonProps}
    />
  );
}
