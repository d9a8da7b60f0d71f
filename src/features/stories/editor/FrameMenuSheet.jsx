import { ActionSheet } from '../../../design-system';

export function FrameMenuSheet({ frame, frameCount, frameActions, ...sheetProps }) {
  const { id, position } = frame;
  const actions = [
    { label: 'Duplicate frame', icon: 'content-copy', onPress: frameActions.duplicateFrame },
    {
      label: 'Move earlier',
      icon: 'arrow-left',
      disabled: position === 0,
      onPress: () => frameActions.moveFrame(id, position - 1),
    },
    {
      label: 'Move later',
      icon: 'arrow-right',
      disabled: position === frameCount - 1,
      onPress: () => frameActions.moveFrame(id, position + 1),
    },
    {
      label: 'Delete frame',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: frameActions.deleteFrame,
    },
  ];

  return (
    <ActionSheet
      title={`Frame ${position + 1} of ${frameCount}`}
      actions={actions}
      {...sheetProps}
    />
  );
}
