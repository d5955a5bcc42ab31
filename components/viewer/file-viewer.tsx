import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MissingData } from '@/components/ui/remote-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import { StateCard } from '@/components/ui/state-card';
import { SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useExport } from '@/hooks/use-export';
import { useLinks } from '@/hooks/use-links';
import { usePorts } from '@/hooks/use-runtime';
import type { OpenedFile, RemoteFile } from '@/hooks/use-temporary-file';
import { ZoomableImage } from './zoomable-image';

function OpenedFileView({ file }: { file: OpenedFile }): ReactNode {
  const { palette, formatter, isShort } = useDisplay();
  const { t, isolateName } = formatter;
  const { PdfView, temporaryFiles } = usePorts();
  const { shareFile, saveFile } = useExport();
  const { uri, title, mimeType } = file;
  const [position, setPosition] = useState<{ current: number; max: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const showsImage = !hasFailed && mimeType.startsWith('image/');
  const handlePageChange = useCallback((current: number, max: number) => setPosition({ current, max }), []);
  const handleError = useCallback(() => setHasFailed(true), []);
  const share = useExclusiveAction(() => shareFile(title, mimeType, () => temporaryFiles.read(uri)));
  const save = useExclusiveAction(() => saveFile(file));

  function renderContent(): ReactNode {
    if (!hasFailed && mimeType === 'application/pdf') {
      return (
        <PdfView
          localUri={uri}
          accessibilityLabel={title}
          backgroundColor={palette.inset}
          onPageChange={handlePageChange}
          onError={handleError}
        />
      );
    }
    if (showsImage) {
      return <ZoomableImage uri={uri} label={title} isZoomed={isZoomed} onError={handleError} />;
    }
    return (
      <ScrollContent isFocusable>
        <StateCard
          icon="file"
          tone="danger"
          title={t('viewer.cannotShowTitle')}
          text={t('viewer.cannotShowText')}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <View style={[styles.toolbar, { backgroundColor: palette.card, borderColor: palette.line }]}>
        {!isShort && (
          <AppText variant="label" role="heading" numberOfLines={3}>
            {isolateName(title)}
          </AppText>
        )}
        <Row isSpread>
          <Row>
            <ActionButton
              isCompact
              variant="secondary"
              icon="share"
              label={t('viewer.share')}
              onPress={share.runAction}
            />
            <ActionButton
              isCompact
              variant="secondary"
              icon="download"
              label={t('viewer.save')}
              onPress={save.runAction}
            />
          </Row>
          {showsImage && (
            <IconButton
              variant="inset"
              icon={isZoomed ? 'zoom-out' : 'zoom-in'}
              label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          )}
          {position && (
            <AppText variant="caption" isSecondary>
              {t('viewer.pageOf', position)}
            </AppText>
          )}
        </Row>
      </View>
      {renderContent()}
    </>
  );
}

export function FileViewer({ file }: { file: RemoteFile }): ReactNode {
  const { t } = useTranslation();
  const { callHotline } = useLinks();
  if (file.data) return <OpenedFileView key={file.data.uri} file={file.data} />;
  return (
    <ScrollContent isFocusable>
      {file.isUntrusted ? (
        <StateCard
          icon="shield-off"
          tone="danger"
          title={t('viewer.cannotShowTitle')}
          text={t('viewer.untrusted')}
          actions={[{ label: t('help.callHotline'), onPress: callHotline }]}
        />
      ) : (
        <MissingData remote={file} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
});
