import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/notice';
import { useFormatter } from '@/hooks/use-display';
import { useRuntime } from '@/hooks/use-runtime';

export function ServiceNotice(): ReactNode {
  const { t, isolateName } = useFormatter();
  const notice = useStore(useRuntime().serviceStatus, (status) => status.notice);
  return notice ? (
    <Notice tone="info" title={t('overview.serviceNotice')} text={isolateName(notice)} />
  ) : null;
}
