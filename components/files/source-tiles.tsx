import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '@/components/ui/glyph-tile';
import { TileGrid } from '@/components/ui/tile-grid';
import type { FileSource } from '@/intake/intake';

const SOURCES: (Glyph & { source: FileSource })[] = [
  { source: 'camera', icon: 'camera', tone: 'accent' },
  { source: 'photos', icon: 'image', tone: 'violet' },
  { source: 'documents', icon: 'folder', tone: 'teal' },
];

export function SourceTiles({ onPick }: { onPick(source: FileSource): void }): ReactNode {
  const { t } = useTranslation();
  const tiles = SOURCES.map(({ source, ...glyph }) => ({
    ...glyph,
    label: t(`files.sources.${source}`),
    onPress: () => onPick(source),
  }));
  return <TileGrid surface="card" tiles={tiles} />;
}
