import { type ReactElement, useState } from 'react';

import { IconButtonFace } from '../../components/IconButtonFace';
import { EllipsisIcon } from '../../components/icons';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useServices } from '../../hooks/useServices';
import { useAppTheme } from '../../theme/useAppTheme';

interface TagMenuProps {
  tagName: string;
}

/** Renames or deletes a tag on every note. */
export function TagMenu({ tagName }: TagMenuProps): ReactElement {
  const { tags, toasts } = useServices();
  const { ActionMenu } = useNativeViews();
  const { colours } = useAppTheme();
  const runAction = useActionRunner();
  const [isRenaming, setIsRenaming] = useState(false);

  async function renameTag(newName: string): Promise<void> {
    await tags.renameTag(tagName, newName);
    setIsRenaming(false);
  }

  async function deleteTag(): Promise<void> {
    toasts.showUndo(`“${tagName}” removed from all notes`, await tags.deleteTag(tagName));
  }

  return (
    <>
      <ActionMenu
        label={`Options for ${tagName}`}
        actions={[
          { title: 'Rename tag', symbolName: 'pencil', onSelect: () => setIsRenaming(true) },
          {
            title: 'Delete tag',
            symbolName: 'trash',
            isDestructive: true,
            onSelect: () => runAction(deleteTag),
          },
        ]}
      >
        <IconButtonFace icon={EllipsisIcon} iconSize={20} iconColour={colours.secondaryText} />
      </ActionMenu>
      <TextPromptDialog
        isOpen={isRenaming}
        title="Rename tag"
        message="The name changes on every note that has this tag."
        label="Tag name"
        confirmLabel="Rename"
        initialValue={tagName}
        inputProps={{ autoCapitalize: 'none', selectTextOnFocus: true }}
        onSubmit={renameTag}
        onCancel={() => setIsRenaming(false)}
      />
    </>
  );
}
