import { ScrollView, View } from 'react-native';

import {
  Button,
  createThemedStyles,
  IconTile,
  ListRow,
  Notice,
  ProgressBar,
  Sheet,
  Text,
} from '../../../design-system';
import { formatCount } from '../../../utils/numbers';
import { PhotoAccessNotice } from '../editor/photoAccess';
import { FrameView } from '../renderer/FrameView';

const PREVIEW_WIDTH = 63;

function ExportResult({ state: { status, savedCount, frameCount } }) {
  switch (status) {
    case 'saved':
      return (
        <Notice tone="success" title={`Saved ${formatCount(savedCount, 'frame')} to Photos`} />
      );
    case 'accessDenied':
      return <PhotoAccessNotice />;
    case 'sharingNotConfigured':
      return (
        <Notice
          tone="warning"
          title="Sharing isn't set up in this version of Leadlight"
          message="Save the frame to Photos and post it from there."
        />
      );
    case 'appMissing':
      return (
        <Notice
          tone="warning"
          title="Install the app to share."
          message="You can also save the frame and post it later."
        />
      );
    case 'photosMissing':
      return (
        <Notice
          tone="danger"
          title="A photo hasn't reached this phone yet"
          message="Check your connection and try again."
        />
      );
    default:
      return (
        <Notice
          tone="danger"
          title="Couldn't finish, try again."
          message={savedCount > 0 && `${savedCount} of ${frameCount} frames were saved to Photos.`}
        />
      );
  }
}

function ExportProgress({ state: { status, frameCount, renderedCount, savedCount }, onCancel }) {
  const styles = useStyles();
  const isRendering = status === 'rendering';
  const frameNumber = Math.min((isRendering ? renderedCount : savedCount) + 1, frameCount);

  return (
    <View style={styles.section}>
      <Text variant="name" aria-live="polite">
        {`${isRendering ? 'Preparing' : 'Saving'} frame ${frameNumber} of ${frameCount}…`}
      </Text>
      <ProgressBar
        label="Export progress"
        value={(renderedCount + savedCount) / (2 * frameCount)}
      />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </View>
  );
}

export function ExportSheet({ isOpen, frames, activeFrame, storyExport, onClose }) {
  const styles = useStyles();
  const { state } = storyExport;
  const isWorking = state.status === 'rendering' || state.status === 'saving';
  const activeFrameName = `Frame ${activeFrame.position + 1} only`;

  function closeSheet() {
    storyExport.reset();
    onClose();
  }

  const options = [
    {
      icon: 'image-multiple-outline',
      title: 'Export story',
      subtitle: `${formatCount(frames.length, 'frame')} to Photos, 1080 × 1920`,
      onPress: storyExport.exportStory,
    },
    {
      icon: 'tray-arrow-down',
      title: 'Save to Photos',
      subtitle: activeFrameName,
      onPress: () => storyExport.saveFrame(activeFrame),
    },
    {
      icon: 'open-in-new',
      title: 'Open in stories app',
      subtitle: activeFrameName,
      onPress: () => storyExport.shareFrame(activeFrame, onClose),
    },
  ];

  return (
    <Sheet isOpen={isOpen} title="Export" isPadded={false} onClose={closeSheet}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.previews}
      >
        {frames.map((frame) => (
          <View key={frame.id} style={styles.preview}>
            <FrameView frame={frame} width={PREVIEW_WIDTH} />
          </View>
        ))}
      </ScrollView>
      {isWorking && <ExportProgress state={state} onCancel={storyExport.reset} />}
      {!isWorking && state.status !== 'idle' && (
        <View style={styles.section}>
          <ExportResult state={state} />
        </View>
      )}
      {!isWorking &&
        options.map(({ icon, ...row }) => (
          <ListRow
            key={row.title}
            leading={<IconTile icon={icon} size={36} />}
            numberOfLines={2}
            {...row}
          />
        ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  previews: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  preview: { borderRadius: radii.small, overflow: 'hidden' },
  section: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
}));
