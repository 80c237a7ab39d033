import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorView } from '../../components/ErrorView';
import { LoadingView } from '../../components/LoadingView';
import { getUserMessage } from '../../domain/userFacingError';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { createDrawingSession } from '../../services/canvas/drawingSession';
import { loadDrawing } from '../../services/canvas/loadDrawing';
import { CanvasHeader } from './CanvasHeader';
import { DrawingEditor } from './DrawingEditor';

export function CanvasScreen({ route }: RootScreenProps<'Canvas'>): ReactElement {
  const { noteId, attachmentId = null } = route.params;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const [session, setSession] = useState(() => (attachmentId ? null : createDrawingSession([])));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const target = useMemo(
    () => ({ noteId, replacedAttachmentId: attachmentId }),
    [noteId, attachmentId],
  );
  const isLoading = session === null && errorMessage === null;

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (!isLoading || attachmentId === null) return;
    loadDrawing(services, noteId, attachmentId).then(
      (strokes) => setSession(createDrawingSession(strokes)),
      (error: unknown) => setErrorMessage(getUserMessage(error, 'Its strokes couldn’t be read.')),
    );
  }, [isLoading, services, noteId, attachmentId]);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {session ? <DrawingEditor session={session} target={target} /> : <CanvasHeader />}
      {isLoading && <LoadingView message="Opening drawing…" />}
      {errorMessage !== null && (
        <ErrorView
          title="Can’t open this drawing"
          message={errorMessage}
          onRetry={() => setErrorMessage(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
