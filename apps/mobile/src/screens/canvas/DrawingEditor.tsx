import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useLayoutSize } from '../../components/useLayoutSize';
import { MAX_STROKE_COUNT, PAGE_COLOUR } from '../../domain/canvas/stroke';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useServices } from '../../hooks/useServices';
import { createDrawingDraft, type DrawingTarget } from '../../services/canvas/drawingDraft';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { CanvasActions } from './CanvasActions';
import { CanvasHeader } from './CanvasHeader';
import { CanvasToolbar } from './CanvasToolbar';
import { DrawingCapture } from './DrawingCapture';
import { DrawingSurface } from './DrawingSurface';
import { useDrawingSave } from './useDrawingSave';

interface DrawingEditorProps {
  target: DrawingTarget;
  session: DrawingSession;
}

export function DrawingEditor({ session, target }: DrawingEditorProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const styles = useStyles();
  const { size: frame, onLayout } = useLayoutSize();
  const hasChanges = useStore(session.store, ({ shapes }) => shapes !== session.initialShapes);
  const isPageFull = useStore(session.store, ({ shapes }) => shapes.length >= MAX_STROKE_COUNT);
  const { captureRequest, isSaved, saveDrawing } = useDrawingSave(session, target);
  // Staying open when a covered private note is closed would reveal the drawing without an unlock.
  const isCovered = useStore(services.privacy.store, ({ suspendedAt }) => suspendedAt !== null);
  const leaveConfirmation = useLeaveConfirmation(hasChanges && !isSaved && !isCovered);
  const isSaving = captureRequest !== null || isSaved;
  const draft = useMemo(
    () => createDrawingDraft(services, target, session),
    [services, target, session],
  );

  useEffect(() => draft.start(), [draft]);

  // Leaving waits for the render that switches the confirmation off.
  useEffect(() => {
    if (!isSaved) return;
    draft.deleteDraft();
    navigation.goBack();
  }, [isSaved, draft, navigation]);

  return (
    <View style={styles.container}>
      {captureRequest && <DrawingCapture {...captureRequest} />}
      <View style={[styles.editor, isSaving && styles.inert]}>
        <CanvasHeader>
          <CanvasActions
            session={session}
            hasChanges={hasChanges}
            isSaving={isSaving}
            onSave={saveDrawing}
          />
        </CanvasHeader>
        {isPageFull && (
          <View style={styles.banner}>
            <Banner tone="warning" message="This page is full. Save it and start a new drawing." />
          </View>
        )}
        <View onLayout={onLayout} style={styles.page}>
          {frame && <DrawingSurface session={session} frame={frame} />}
        </View>
        <CanvasToolbar session={session} />
      </View>
      <ConfirmationDialog
        {...leaveConfirmation}
        title={target.replacedAttachmentId ? 'Discard your changes?' : 'Discard this drawing?'}
        message="What you’ve just drawn hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep drawing"
        isDestructive
        onConfirm={() => {
          draft.deleteDraft();
          leaveConfirmation.onConfirm();
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  container: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  editor: { flex: 1, backgroundColor: colours.background },
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  page: {
    flex: 1,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: PAGE_COLOUR,
  },
}));
