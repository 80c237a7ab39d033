import { type ReactElement, type ReactNode, useContext } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, shadows, spacing } from '../theme/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { DialogCoverContext } from './dialogCoverContext';
import { DEFAULT_TEXT_INPUT, TextInputContext } from './textInputContext';

export interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  onCancel: () => void;
}

export function DialogFrame({
  isOpen,
  title,
  message,
  onCancel,
  children,
}: DialogProps & { children: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const cover = useContext(DialogCoverContext);
  // Unmounting at once avoids a fade-out that shows the caller's already cleared state.
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView aria-hidden={cover !== null} behavior="padding" style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.text}>
              <AppText role="heading" variant="sheetTitle">
                {title}
              </AppText>
              {message ? (
                <AppText variant="callout" colour="secondaryText">
                  {message}
                </AppText>
              ) : null}
            </View>
            <TextInputContext value={DEFAULT_TEXT_INPUT}>{children}</TextInputContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {cover}
    </Modal>
  );
}

export interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <AppButton label={cancelLabel} variant="secondary" onPress={onCancel} style={styles.button} />
      <AppButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colours.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: 20, padding: 20 },
  text: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
}));
