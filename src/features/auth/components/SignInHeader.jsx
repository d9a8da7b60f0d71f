import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, Gradient, LogoMark, Text } from '../../../design-system';

const MIN_TALL_WINDOW_HEIGHT = 700;

export function SignInHeader() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <StatusBar barStyle="light-content" />
      <Gradient />
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      <View style={isTall ? styles.tallBrand : styles.shortBrand}>
        <LogoMark size={isTall ? 72 : 40} />
        <Text variant={isTall ? 'figure' : 'title'} color="onPrimary">
          Leadlight
        </Text>
        {isTall && (
          <Text color="onPrimarySecondary">
            Every comment, DM and sale from your audience, in one place.
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { overflow: 'hidden', paddingHorizontal: spacing.xxl, paddingBottom: radii.sheet },
  tallBrand: { gap: spacing.sm, maxWidth: 290, paddingVertical: spacing.xxxl },
  shortBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  ring: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.onPrimaryFill },
  outerRing: { top: -120, right: -130, width: 320, height: 320, opacity: 0.35 },
  innerRing: { top: -55, right: -65, width: 190, height: 190, opacity: 0.45 },
}));
