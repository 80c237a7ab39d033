import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../components/useHardwareBack';
import {
  type EditorTarget,
  PaneNoteIdContext,
  SplitViewControlsContext,
} from '../hooks/useSplitView';
import { EditorPane } from '../screens/editor/EditorPane';
import { createThemedStyles } from '../theme/createThemedStyles';

const MIN_SPLIT_WIDTH = 840;
/** Excludes phones in landscape, which are also wider than `MIN_SPLIT_WIDTH`. */
const MIN_SPLIT_HEIGHT = 480;

/** Shows the editor beside `children` in a wide window. */
export function EditorSplitView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
  const isFocused = useIsFocused();
  const hasEditorScreen = useNavigationState(({ routes }) =>
    routes.some((route) => route.name === 'Editor'),
  );
  const [target, setTarget] = useState<EditorTarget | null>(null);
  const controls = useMemo(
    () => ({ isWide, openPane: setTarget, closePane: () => setTarget(null) }),
    [isWide],
  );
  const verticalInsets = useMemo(() => ({ ...insets, left: 0, right: 0 }), [insets]);

  // A link or notification opens the editor screen, which may show the same note as the pane.
  if (hasEditorScreen && target) setTarget(null);
  useHardwareBack(target !== null && isFocused, controls.closePane);

  // When a rotation narrows the window, the editor stays mounted and takes the full width.
  const sidebarStyle = isWide ? styles.sidebar : styles.hidden;
  return (
    <SplitViewControlsContext value={controls}>
      <PaneNoteIdContext value={target?.noteId ?? null}>
        <SafeAreaInsetsContext value={verticalInsets}>
          <View style={[styles.row, { paddingLeft: insets.left, paddingRight: insets.right }]}>
            <View style={target ? sidebarStyle : styles.pane}>{children}</View>
            {target && (
              <View style={styles.pane}>
                <EditorPane
                  key={target.noteId}
                  {...target}
                  isEmbedded
                  onClose={controls.closePane}
                />
              </View>
            )}
          </View>
        </SafeAreaInsetsContext>
      </PaneNoteIdContext>
    </SplitViewControlsContext>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  sidebar: {
    width: '36%',
    minWidth: 360,
    maxWidth: 460,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
  },
  hidden: { display: 'none' },
}));
