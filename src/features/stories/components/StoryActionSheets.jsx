import { ActionSheet, ConfirmSheet, showToast } from '../../../design-system';
import { useDuplicateStory, useLocalStory } from '../hooks';
import { RenameStorySheet } from './RenameStorySheet';

/** `selection` is `{localId, sheet: 'actions' | 'rename' | 'delete'}`, or null when closed. */
export function StoryActionSheets({ selection, onChange }) {
  const { story, rename, remove } = useLocalStory(selection?.localId);
  const duplicateStory = useDuplicateStory();
  if (!story) {
    return null;
  }

  const closeSheet = () => onChange(null);
  const openSheet = (sheet) => onChange({ ...selection, sheet });

  function confirmDelete() {
    remove();
    closeSheet();
    showToast({ message: 'Story deleted' });
  }

  return (
    <>
      <ActionSheet
        isOpen={selection.sheet === 'actions'}
        title={story.title}
        onClose={closeSheet}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => openSheet('rename') },
          { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicateStory(story) },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      {selection.sheet === 'rename' && (
        <RenameStorySheet title={story.title} onRename={rename} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isOpen={selection.sheet === 'delete'}
        title="Delete this story?"
        message={`“${story.title}” will be deleted from your phone and the web. Frames you saved to Photos stay there.`}
        confirmLabel="Delete story"
        isDestructive
        onConfirm={confirmDelete}
        onClose={closeSheet}
      />
    </>
  );
}
