import type { ReactElement } from 'react';

import { ColourSwatch, SwatchGroup } from '../../components/ColourSwatch';
import { NOTE_COLOURS, type NoteColour } from '../../domain/note/noteStyle';
import { useAppTheme } from '../../theme/useAppTheme';
import { formatStyleName } from './formatStyleName';

interface NoteColourPickerProps {
  value: NoteColour | undefined;
  onChange(colour: NoteColour): void;
}

export function NoteColourPicker({ value, onChange }: NoteColourPickerProps): ReactElement {
  const { notePalettes } = useAppTheme();
  return (
    <SwatchGroup label="Colour">
      {NOTE_COLOURS.map((colour) => (
        <ColourSwatch
          key={colour}
          label={formatStyleName(colour)}
          palette={notePalettes[colour]}
          isSelected={colour === value}
          onPress={() => onChange(colour)}
        />
      ))}
    </SwatchGroup>
  );
}
