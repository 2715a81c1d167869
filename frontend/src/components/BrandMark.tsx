import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { accents, radii, shadows, sizes } from '@/theme/tokens';

import logo from '../../assets/splash-icon.png';

export function BrandMark() {
  return (
    <View style={styles.ring}>
      <Image source={logo} accessibilityLabel="Keyhall" style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: accents.primary.outline,
    backgroundColor: accents.primary.container,
    boxShadow: shadows.glow,
  },
  logo: { width: 42, height: 42, marginBottom: 3 },
});
