import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import { useStoredFileCopy } from '@/hooks/use-temporary-file';

interface StoredImageProps {
  fileId: string;
  label: string;
  /** The side of a square, which fits the image at every rotation. */
  size: DimensionValue;
  rotation?: number;
}

export function StoredImage({ fileId, label, size, rotation = 0 }: StoredImageProps): ReactNode {
  const uri = useStoredFileCopy(fileId).data?.uri;
  return (
    <View style={[styles.frame, { width: size, backgroundColor: usePalette().inset }]}>
      {uri !== undefined && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise keep each full-size bitmap in memory.
          resizeMethod="resize"
          style={[styles.image, { transform: [{ rotate: `${rotation}deg` }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
