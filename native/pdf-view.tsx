import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '@/ports/ui.port';

const FIT_WIDTH = 0;

export function PdfView({
  localUri,
  accessibilityLabel,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  // On iOS the library percent-decodes the path twice, which breaks a file name that contains "%".
  const uri = Platform.OS === 'ios' ? localUri.replaceAll('%25', '%2525') : localUri;
  return (
    <View style={styles.fill} aria-label={accessibilityLabel}>
      <Pdf
        source={{ uri }}
        // The default, true, disables certificate validation.
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        style={[styles.fill, { backgroundColor }]}
        renderActivityIndicator={() => <ActivityIndicator />}
        onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={() => onError()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
