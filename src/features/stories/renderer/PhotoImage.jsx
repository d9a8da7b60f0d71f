import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, themes } from '../../../design-system';
import { usePhotoSource } from '../mediaHooks';

/** Fills its parent with a photo, or with a placeholder until the photo is on the device. */
export function PhotoImage({ mediaKey, onLoad, onError }) {
  const { source, isError } = usePhotoSource(mediaKey);

  useEffect(() => {
    if (isError) {
      onError?.();
    }
  }, [isError, onError]);

  if (!source) {
    return (
      <View style={[styles.fill, styles.placeholder]}>
        {isError && <Icon name="image-off-outline" size={28} color="onPrimary" />}
      </View>
    );
  }
  return (
    <Image source={source} fadeDuration={0} style={styles.fill} onLoad={onLoad} onError={onError} />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: themes.dark.colors.mediaScrim,
  },
});
