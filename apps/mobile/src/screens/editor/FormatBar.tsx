import { type ReactElement, type RefObject, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import {
  BoldIcon,
  ExternalLinkIcon,
  Heading1Icon,
  Heading2Icon,
  Heading3Icon,
  type IconComponent,
  ItalicIcon,
  KeyboardOffIcon,
  LinkIcon,
  ListIcon,
  ListOrderedIcon,
  UnlinkIcon,
} from '../../components/icons';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { isOpenableUrl, parseLinkUrl } from '../../domain/richText/links';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { FormatState, RichTextEditorHandle, TextFormat } from '../../platform/richTextEditor';
import { MAX_SHEET_WIDTH, spacing } from '../../theme/tokens';

interface FormatBarProps {
  editorRef: RefObject<RichTextEditorHandle | null>;
  formatState: FormatState;
  isKeyboardVisible: boolean;
}

const FORMAT_BUTTONS: { format: TextFormat; label: string; icon: IconComponent }[] = [
  { format: 'bold', label: 'Bold', icon: BoldIcon },
  { format: 'italic', label: 'Italic', icon: ItalicIcon },
  { format: 'heading1', label: 'Heading 1', icon: Heading1Icon },
  { format: 'heading2', label: 'Heading 2', icon: Heading2Icon },
  { format: 'heading3', label: 'Heading 3', icon: Heading3Icon },
  { format: 'bulletList', label: 'Bulleted list', icon: ListIcon },
  { format: 'orderedList', label: 'Numbered list', icon: ListOrderedIcon },
];

export function FormatBar({
  editorRef,
  formatState,
  isKeyboardVisible,
}: FormatBarProps): ReactElement {
  const { linkOpener } = useServices().adapters;
  const runAction = useActionRunner();
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  const { activeFormats, linkUrl } = formatState;

  function submitLink(input: string): void {
    editorRef.current?.setLink(parseLinkUrl(input));
    setIsLinkDialogOpen(false);
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.bar}>
      {linkUrl !== null && (
        <View style={styles.row}>
          <AppText variant="footnote" colour="accent" numberOfLines={1} style={styles.linkUrl}>
            {linkUrl}
          </AppText>
          {isOpenableUrl(linkUrl) && (
            <IconButton
              icon={ExternalLinkIcon}
              iconSize={20}
              label="Open link"
              onPress={() =>
                runAction(() => linkOpener.openUrl(linkUrl), 'No app can open this link.')
              }
            />
          )}
          <IconButton
            icon={UnlinkIcon}
            iconSize={20}
            label="Remove link"
            onPress={() => editorRef.current?.setLink(null)}
          />
        </View>
      )}
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.buttons}
        >
          {FORMAT_BUTTONS.map(({ format, label, icon }) => {
            const isActive = activeFormats.includes(format);
            return (
              <IconButton
                key={format}
                icon={icon}
                label={label}
                variant={isActive ? 'tinted' : 'plain'}
                aria-selected={isActive}
                onPress={() => editorRef.current?.runCommand(format)}
              />
            );
          })}
          <IconButton
            icon={LinkIcon}
            iconSize={20}
            label="Link"
            variant={linkUrl === null ? 'plain' : 'tinted'}
            onPress={() => setIsLinkDialogOpen(true)}
          />
        </ScrollView>
        {isKeyboardVisible && (
          <IconButton
            icon={KeyboardOffIcon}
            label="Hide keyboard"
            onPress={() => editorRef.current?.blur()}
          />
        )}
      </View>
      <TextPromptDialog
        isOpen={isLinkDialogOpen}
        title={linkUrl === null ? 'Add link' : 'Edit link'}
        label="Address"
        confirmLabel="Save"
        initialValue={linkUrl ?? ''}
        inputProps={{
          inputMode: 'url',
          autoCapitalize: 'none',
          autoCorrect: false,
          placeholder: 'example.com',
        }}
        onSubmit={submitLink}
        onCancel={() => setIsLinkDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexGrow: 1, justifyContent: 'space-around' },
  linkUrl: { flex: 1, paddingLeft: spacing.md },
});
