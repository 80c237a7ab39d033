import { type ReactElement, useState } from 'react';

import { AppSheet } from '../../components/AppSheet';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import { PlusIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { SettingsRow } from '../../components/SettingsRow';
import { normalizeSearchText } from '../../domain/search/searchText';
import {
  getTagKey,
  getTagNameError,
  getVisibleTags,
  normalizeTagName,
} from '../../domain/tag/noteTags';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { TagOptionRow } from './TagOptionRow';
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
  const { data: allTags, hasFailed, reload } = useTagSummaries();
  const [input, setInput] = useState('');
  const noteTags = new Map(getVisibleTags(note).map((tag) => [getTagKey(tag.name), tag]));
  // The note's tags come first, as they were on opening, so that no row moves under the finger.
  const [leadingKeys, setLeadingKeys] = useState([...noteTags.keys()]);

  const typedName = normalizeTagName(input);
  const errorMessage = typedName === '' ? null : getTagNameError(typedName);
  const isValidName = typedName !== '' && errorMessage === null;
  const canCreate =
    isValidName && !allTags?.some((tag) => getTagKey(tag.name) === getTagKey(typedName));

  function getSortRank(name: string): number {
    return leadingKeys.includes(getTagKey(name)) ? 0 : 1;
  }
  const matchingTags = (allTags ?? [])
    .filter((tag) => normalizeSearchText(tag.name).includes(normalizeSearchText(typedName)))
    .sort(
      (first, second) =>
        getSortRank(first.name) - getSortRank(second.name) || first.name.localeCompare(second.name),
    );

  function addTypedTag(): void {
    if (!isValidName) return;
    setLeadingKeys([...leadingKeys, getTagKey(typedName)]);
    runAction(async () => {
      await tags.addTag(note.id, typedName);
      setInput((currentInput) => (currentInput === input ? '' : currentInput));
    });
  }

  function toggleTag(name: string): void {
    adapters.haptics.playSelection();
    runAction(() =>
      noteTags.has(getTagKey(name)) ? tags.removeTag(note.id, name) : tags.addTag(note.id, name),
    );
  }

  return (
    <>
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
      {allTags?.length === 0 && typedName === '' && (
        <AppText variant="callout" colour="secondaryText">
          No tags yet. Type a name, such as “work” or “recipes”, to create your first.
        </AppText>
      )}
      {(canCreate || matchingTags.length > 0) && (
        <GroupedSection
          footer={
            matchingTags.length > MAX_ROW_COUNT
              ? `Showing ${MAX_ROW_COUNT} of ${matchingTags.length} tags. Type to find the others.`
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
          {matchingTags.slice(0, MAX_ROW_COUNT).map((tag) => (
            <TagOptionRow
              key={tag.name}
              tag={tag}
              noteTag={noteTags.get(getTagKey(tag.name))}
              onToggle={() => toggleTag(tag.name)}
            />
          ))}
        </GroupedSection>
      )}
    </>
  );
}
