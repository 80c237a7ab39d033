import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSheet } from '../../components/AppSheet';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import { PlusIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { SettingsRow } from '../../components/SettingsRow';
import { useLayoutSize } from '../../components/useLayoutSize';
import {
  getTagKey,
  getTagNameError,
  getVisibleTags,
  normalizeTagName,
} from '../../domain/tag/noteTags';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { TagOptionRow } from './TagOptionRow';
import { listTagOptions, type TagOption } from './tagOptions';
import { useTagSummaries } from './useTagSummaries';

/** The rows are not virtualized; typing narrows a longer list. */
const MAX_ROW_COUNT = 50;

export function NoteTagsSheet({ note, isOpen, onClose }: NoteSheetProps): ReactElement {
  return (
    <AppSheet title="Tags" isOpen={isOpen} onClose={onClose}>
      <TagPicker note={note} />
    </AppSheet>
  );
}

function TagPicker({ note }: Pick<NoteSheetProps, 'note'>): ReactElement {
  const { tags, adapters } = useServices();
  const runAction = useActionRunner();
  const { data: summaries, hasFailed, reload } = useTagSummaries();
  const [input, setInput] = useState('');
  const noteTags = getVisibleTags(note);
  const [leadingKeys, setLeadingKeys] = useState(() => noteTags.map((tag) => getTagKey(tag.name)));
  const { size, onLayout } = useLayoutSize();
  // The sheet is sized to its content, so a shrinking list would move the field during typing.
  const minHeight = input === '' ? undefined : size?.height;

  const typedName = normalizeTagName(input);
  const options = listTagOptions({
    summaries: summaries ?? [],
    noteTags,
    leadingKeys,
    filterText: typedName,
  });
  const errorMessage = typedName === '' ? null : getTagNameError(typedName);
  const isValidName = typedName !== '' && errorMessage === null;
  const canCreate =
    isValidName && !options.some(({ name }) => getTagKey(name) === getTagKey(typedName));

  function addTypedTag(): void {
    if (!isValidName) return;
    setLeadingKeys([...leadingKeys, getTagKey(typedName)]);
    runAction(async () => {
      await tags.addTag(note.id, typedName);
      setInput((currentInput) => (currentInput === input ? '' : currentInput));
    });
  }

  function toggleTag({ name, isOnNote }: TagOption): void {
    adapters.haptics.playSelection();
    runAction(() => (isOnNote ? tags.removeTag(note.id, name) : tags.addTag(note.id, name)));
  }

  return (
    <View onLayout={onLayout} style={[styles.picker, { minHeight }]}>
      <SearchField
        placeholder="Find or create a tag"
        value={input}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setInput}
        onSubmitEditing={addTypedTag}
      />
      {errorMessage ? (
        <AppText role="alert" variant="footnote" colour="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hasFailed && (
        <Banner
          tone="error"
          message="Couldn’t load your tags."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {summaries && options.length === 0 && typedName === '' && (
        <AppText variant="callout" colour="secondaryText">
          No tags yet. Type a name, such as “work” or “recipes”, to create your first.
        </AppText>
      )}
      {(canCreate || options.length > 0) && (
        <GroupedSection
          footer={
            options.length > MAX_ROW_COUNT
              ? `Showing ${MAX_ROW_COUNT} of ${options.length} tags. Type to find the others.`
              : undefined
          }
        >
          {canCreate && (
            <SettingsRow
              title={`Create “${typedName}”`}
              icon={PlusIcon}
              variant="action"
              onPress={addTypedTag}
            />
          )}
          {options.slice(0, MAX_ROW_COUNT).map((tag) => (
            <TagOptionRow key={tag.name} tag={tag} onToggle={() => toggleTag(tag)} />
          ))}
        </GroupedSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
});
