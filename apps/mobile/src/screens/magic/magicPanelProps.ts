import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { MagicController } from './useMagicController';

export interface MagicPanelProps {
  note: NoteSnapshot;
  controller: MagicController;
  onClose(): void;
}
