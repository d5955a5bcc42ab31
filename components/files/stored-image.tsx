import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-display';
import { useStoredFileCopy } from '@/hooks/use-temporary-file';

const ASPECT_RATIO = 3 / 4;
const HALF_TURN = 180;

interface StoredImageProps {
  fileId: string;
  label: string;
  width: DimensionValue;
  rotation?: number;
}

export function StoredImage({ fileId, label, width, rotation = 0 }: StoredImageProps): ReactNode {
  const uri = useStoredFileCopy(fileId).data?.uri;
  return (
    <View style={[styles.frame, { width, backgroundColor: usePalette().inset }]}>
      {uri === undefined ? (
        <Icon name="image" />
      ) : (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise keep each full-size bitmap in memory.
          resizeMethod="resize"
          style={[
            rotation % HALF_TURN === 0 ? styles.upright : styles.sideways,
            { transform: [{ rotate: `${rotation}deg` }] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.sm,
    overflow: 'hidden',
  },
  upright: { width: '100%', height: '100%' },
  // The frame's sides swapped, so that the image fills the frame after a quarter turn.
  sideways: { width: `${100 / ASPECT_RATIO}%`, height: `${100 * ASPECT_RATIO}%` },
});
