import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';

export function ServiceNotice(): ReactNode {
  const { t } = useTranslation();
  const notice = useStore(useRuntime().serviceStatus, (status) => status.notice);
  return notice ? <Notice tone="info" title={t('overview.serviceNotice')} text={notice} /> : null;
}
