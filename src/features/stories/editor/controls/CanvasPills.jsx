import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, Icon, IconButton, Text } from '../../../../design-system';
import { SYNC_STATUS_DISPLAY } from '../../syncStatus';
import { editorColors } from '../editorColors';
import { FadingControls } from './FadingControls';

export function SyncStatusPill({ syncStatus, feedback }) {
  const styles = useStyles();
  const { icon, label } = SYNC_STATUS_DISPLAY[syncStatus];

  return (
    <FadingControls feedback={feedback} style={[styles.footer, styles.statusPill]}>
      <Icon name={icon} size={14} color="onPrimary" />
      <Text variant="badge" color="onPrimary">
        {label}
      </Text>
    </FadingControls>
  );
}

export function LayerToolbar({ frame, layer, layerActions, feedback }) {
  const styles = useStyles();
  const buttons = [
    {
      icon: 'arrange-bring-forward',
      label: 'Bring to front',
      disabled: layer.z === frame.layers.length - 1,
      onPress: () => layerActions.bringToFront(layer.id),
    },
    {
      icon: 'arrange-send-backward',
      label: 'Send to back',
      disabled: layer.z === 0,
      onPress: () => layerActions.sendToBack(layer.id),
    },
    { icon: 'content-copy', label: 'Duplicate', onPress: () => layerActions.duplicateLayer(layer) },
    {
      icon: 'trash-can-outline',
      label: 'Delete',
      onPress: () => layerActions.deleteLayer(layer.id),
    },
  ];

  return (
    <FadingControls feedback={feedback} style={[styles.footer, styles.toolbar]}>
      {buttons.map((button) => (
        <IconButton key={button.label} variant="plain" color="onPrimary" {...button} />
      ))}
    </FadingControls>
  );
}

export function CanvasHint({ frame, isImporting }) {
  const styles = useStyles();
  if (frame.layers.length > 0 && !isImporting) {
    return null;
  }

  return (
    <View style={styles.hint}>
      {isImporting ? (
        <ActivityIndicator color={editorColors.foreground} />
      ) : (
        <Icon name="gesture-tap" color="onPrimary" />
      )}
      <Text variant="label" color="onPrimary">
        {isImporting ? 'Adding photos…' : 'Tap to type'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => {
  const pill = {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  };
  return {
    footer: { ...pill, bottom: spacing.md },
    statusPill: { gap: spacing.xs, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
    toolbar: { paddingHorizontal: spacing.xs },
    hint: {
      ...pill,
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'none',
    },
  };
});
