import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getInitials } from '../../utils/names';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['accent', 'success', 'warning', 'info', 'pink'];
const HASH_MODULUS = 1000003;

function getStableTone(seed) {
  const hash = Array.from(seed).reduce(
    (total, character) => (total * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

/** Shows the initials of `name` until `imageUrl` loads, or if it fails. */
export function Avatar({ name, imageUrl, seed = name, tone, size = 44 }) {
  // Keyed by URL because a virtualized list reuses this instance for other rows.
  const [failedUrl, setFailedUrl] = useState(null);
  const { foreground, tint } = useTheme().tones[tone ?? getStableTone(seed ?? '')];
  const initials = getInitials(name);
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: tint }]}>
      {initials ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color={foreground} />
      )}
      {Boolean(imageUrl) && imageUrl !== failedUrl && (
        <Image
          key={imageUrl}
          source={{ uri: imageUrl }}
          onError={() => setFailedUrl(imageUrl)}
          style={[styles.image, shape]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});
