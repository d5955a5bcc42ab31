import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

const ZOOM_FACTOR = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  isZoomed: boolean;
  onError(): void;
}

export function ZoomableImage({ uri, label, isZoomed, onError }: ZoomableImageProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height), onError);
  }, [uri, onError]);
  const zoomedWidth = frame.width * ZOOM_FACTOR;
  const size = isZoomed
    ? { width: zoomedWidth, height: zoomedWidth / aspectRatio }
    : { width: frame.width, height: frame.height };
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView>
        <ScrollView horizontal tabIndex={0}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={size}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
