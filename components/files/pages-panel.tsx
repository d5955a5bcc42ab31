import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { Touchable } from '@/components/ui/touchable';
import { MAX_PAGE_COUNT } from '@/constants/limits';
import type { DraftFiles } from '@/hooks/use-draft-files';
import { PageSheet } from './page-sheet';
import { StoredImage } from './stored-image';

const THUMBNAIL_WIDTH = 74;

/** Collects the pages of a long document and joins them into one PDF. */
export function PagesPanel({ draftFiles }: { draftFiles: DraftFiles }): ReactNode {
  const { t } = useTranslation();
  const { pages, pickPages, joinPages } = draftFiles;
  const [isExpanded, setIsExpanded] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (!isExpanded && pages.length === 0)
    return <TextLink label={t('pages.open')} onPress={() => setIsExpanded(true)} />;

  return (
    <Panel title={t('pages.title')}>
      <AppText isSecondary>{t('pages.hint', { max: MAX_PAGE_COUNT })}</AppText>
      {pages.length > 0 && (
        <Row>
          {pages.map(({ id, rotation }, index) => {
            const label = t('viewer.pageOf', { current: index + 1, max: pages.length });
            return (
              <Touchable key={id} label={label} onPress={() => setOpenIndex(index)}>
                <StoredImage fileId={id} label={label} width={THUMBNAIL_WIDTH} rotation={rotation} />
                <AppText variant="caption" isSecondary isCentered>
                  {index + 1}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      )}
      <ActionButton
        variant="secondary"
        icon="camera"
        label={t('pages.photograph')}
        onPress={() => pickPages('camera')}
      />
      <ActionButton
        variant="secondary"
        icon="image"
        label={t('pages.choose')}
        onPress={() => pickPages('photos')}
      />
      {pages.length > 0 && (
        <ActionButton
          icon="layers"
          label={t('pages.join')}
          onPress={() => joinPages().then(() => setIsExpanded(false))}
        />
      )}
      {openIndex !== null && (
        <PageSheet draftFiles={draftFiles} pageIndex={openIndex} onChangeIndex={setOpenIndex} />
      )}
    </Panel>
  );
}
