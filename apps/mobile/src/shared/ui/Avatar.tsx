import { radius, type ToneName } from '@qaris/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES: ToneName[] = ['brand', 'cold', 'success', 'warning'];

interface Props {
  person: { displayName: string; avatarUrl: string | null } | null;
  size?: number;
}

export function Avatar({ person, size = 48 }: Props): ReactNode {
  const [initial] = person?.displayName ?? '';
  const tone = person && initial ? TONES[person.displayName.length % TONES.length]! : 'neutral';
  const { tint, edge } = useColors()[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tint, borderColor: edge }]}
    >
      {initial ? (
        <Text size={size > 56 ? 'display' : 'heading'} ink={tone} allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" ink={tone} size={size / 2} />
      )}
      {person?.avatarUrl && (
        <Image source={person.avatarUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
