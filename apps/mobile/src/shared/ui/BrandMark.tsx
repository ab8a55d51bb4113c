import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import badge from '../../../assets/brand/badge.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image source={badge} accessibilityLabel="" style={{ width: size, height: size }} />;
}
