import type { NoteSnapshot } from '../../domain/note/noteSnapshot';

/** The props of every sheet that the editor's toolbar opens. */
export interface NoteSheetProps {
  /** The saved note. The editor saves its draft before it opens a sheet. */
  note: NoteSnapshot;
  isOpen: boolean;
  onClose(): void;
}
