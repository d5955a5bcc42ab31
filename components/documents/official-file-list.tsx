import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/ui/data-list';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow } from '@/components/ui/item-row';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useOfficialFiles } from '@/hooks/use-official-files';
import type { OfficialFile } from '@/types/official-file.type';

function OfficialFileRow({ id, title, kind, issuedAt }: OfficialFile): ReactNode {
  const { t, formatDate } = useFormatter();
  return (
    <ItemRow
      layout="card"
      tile={
        kind === 'certificate' ? (
          <GlyphTile icon="award" tone="teal" />
        ) : (
          <GlyphTile icon="file-text" tone="accent" />
        )
      }
      title={title}
      subtitle={`${t(`decisions.kinds.${kind}`)} · ${formatDate(issuedAt, 'longDate')}`}
      onPress={() => router.navigate(ROUTES.officialFile(id))}
    />
  );
}

function renderRow(file: OfficialFile): ReactNode {
  return <OfficialFileRow {...file} />;
}

export function OfficialFileList(): ReactNode {
  const { t } = useTranslation();
  const empty = {
    icon: 'award',
    tone: 'neutral',
    title: t('decisions.emptyTitle'),
    text: t('decisions.emptyText'),
  } as const;
  return <DataList list={useOfficialFiles()} renderRow={renderRow} empty={empty} />;
}
