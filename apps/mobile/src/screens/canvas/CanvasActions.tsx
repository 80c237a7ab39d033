import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { IconButton } from '../../components/IconButton';
import { Redo2Icon, Trash2Icon, Undo2Icon } from '../../components/icons';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import { spacing } from '../../theme/tokens';

interface CanvasActionsProps {
  session: DrawingSession;
  hasChanges: boolean;
  isSaving: boolean;
  onSave(): void;
}

export function CanvasActions({
  session,
  hasChanges,
  isSaving,
  onSave,
}: CanvasActionsProps): ReactElement {
  const canUndo = useStore(session.store, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(session.store, ({ redoStack }) => redoStack.length > 0);
  const hasInk = useStore(session.store, ({ shapes }) =>
    shapes.some(({ stroke }) => stroke.tool !== 'eraser'),
  );
  return (
    <>
      <IconButton icon={Undo2Icon} label="Undo" disabled={!canUndo} onPress={session.undoEdit} />
      <IconButton icon={Redo2Icon} label="Redo" disabled={!canRedo} onPress={session.redoEdit} />
      <IconButton
        icon={Trash2Icon}
        label="Clear page"
        disabled={!hasInk}
        onPress={() => session.replaceStrokes([])}
      />
      <AppButton
        label="Save"
        size="small"
        isLoading={isSaving}
        disabled={!hasInk || !hasChanges}
        onPress={onSave}
        style={styles.saveButton}
      />
    </>
  );
}

const styles = StyleSheet.create({ saveButton: { marginHorizontal: spacing.sm } });
