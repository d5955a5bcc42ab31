import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text';
import { FactRow } from '@/components/ui/fact-row';
import { GlyphTile } from '@/components/ui/glyph-tile';
import { ItemRow } from '@/components/ui/item-row';
import { Divider, Panel } from '@/components/ui/panel';
import { useFormatter } from '@/hooks/use-display';
import { useLinks } from '@/hooks/use-links';
import { useNow } from '@/hooks/use-now';
import { useAgency } from '@/hooks/use-runtime';
import { isHotlineOpen } from '@/rules/agency';
import { WEEKDAYS } from '@/types/agency.type';

export function HotlineRow(): ReactNode {
  const { t, isolateNumber } = useFormatter();
  const agency = useAgency();
  const { callHotline } = useLinks();
  const isOpen = isHotlineOpen(agency, useNow().now);
  return (
    <ItemRow
      layout="inline"
      tile={<GlyphTile icon="phone" tone="success" />}
      title={t('help.callHotline')}
      subtitle={isolateNumber(agency.hotline.phoneNumber)}
      status={{ label: t(isOpen ? 'help.openNow' : 'help.closedNow'), tone: isOpen ? 'success' : 'neutral' }}
      onPress={callHotline}
    />
  );
}

export function HotlinePanel(): ReactNode {
  const { t, formatWeekday, formatLocalTime, formatTime, isolateNumber } = useFormatter();
  const { hours } = useAgency().hotline;
  const { now } = useNow();
  const openingDays = WEEKDAYS.map((day) => ({
    day,
    periods: hours.filter(({ days }) => days.includes(day)),
  })).filter(({ periods }) => periods.length > 0);
  return (
    <Panel>
      <HotlineRow />
      <Divider />
      {openingDays.map(({ day, periods }) => (
        <FactRow
          key={day}
          label={formatWeekday(day)}
          value={periods.map(({ opens, closes }) => isolateNumber(`${opens} – ${closes}`)).join(', ')}
        />
      ))}
      {formatLocalTime(new Date(now).toISOString()) !== null && (
        <AppText variant="caption" isSecondary>
          {t('help.agencyTime', { time: formatTime(now) })}
        </AppText>
      )}
    </Panel>
  );
}
