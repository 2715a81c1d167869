import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from '@/api/useImageSource';
import { avatarColors, radii } from '@/theme/tokens';

import { Text } from './Text';

const AVATAR_SIZES = {
  sm: { diameter: 32, textVariant: 'caption' },
  md: { diameter: 40, textVariant: 'label' },
  lg: { diameter: 56, textVariant: 'heading' },
  xl: { diameter: 96, textVariant: 'title' },
} as const;

type AvatarProps = { name: string; photoUrl?: string | null; size?: keyof typeof AVATAR_SIZES };

export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .flatMap((word) => [...word].slice(0, 1));
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

function getAvatarColor(name: string) {
  const checksum = [...name].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1009,
    0,
  );
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

/** The initials stay below the photo, so they show while it loads or if it fails. */
export function Avatar({ name, photoUrl, size = 'md' }: AvatarProps) {
  const source = useImageSource(photoUrl, 'thumbnail');
  const { diameter, textVariant } = AVATAR_SIZES[size];
  const { container, color } = getAvatarColor(name);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor: container }]}
    >
      <Text variant={textVariant} weight="semibold" allowFontScaling={false} style={{ color }}>
        {getInitials(name)}
      </Text>
      {source && (
        <Image source={source} recyclingKey={photoUrl} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
