import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { FilterChip } from '../../components/FilterChip';
import { XIcon } from '../../components/icons';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { getVisibleTags } from '../../domain/tag/noteTags';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { MagicRun } from '../../services/ai/magicService';
import { getTagColour } from '../../theme/notePalettes';
import { spacing } from '../../theme/tokens';
import { OutputCard } from './OutputCard';
import { RunProgress } from './RunProgress';

interface AiTagsPanelProps {
  note: NoteSnapshot;
  run: MagicRun | undefined;
}

export function AiTagsPanel({ note, run }: AiTagsPanelProps): ReactElement | null {
  const { tags } = useServices();
  const runAction = useActionRunner();
  if (run?.status === 'running')
    return (
      <OutputCard>
        <RunProgress run={run} />
      </OutputCard>
    );
  if (run) return null;

  const aiTags = getVisibleTags(note).filter((tag) => tag.source === 'ai');
  if (aiTags.length === 0) {
    return (
      <Banner
        title="No tags to add"
        message="This note has no clear topic beyond the tags you’ve added or removed."
      />
    );
  }
  return (
    <OutputCard caption="Added to this note. Tap one to remove it.">
      <View style={styles.chips}>
        {aiTags.map(({ name }) => (
          <FilterChip
            key={name}
            label={name}
            aria-label={`Remove tag ${name}`}
            icon={XIcon}
            swatch={getTagColour(name)}
            onPress={() => runAction(() => tags.removeTag(note.id, name))}
          />
        ))}
      </View>
    </OutputCard>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
