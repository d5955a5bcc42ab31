import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/stack';
import { StatusPill } from '@/components/ui/status-pill';
import { joinLabelParts, Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/hooks/use-display';

interface OverviewCardProps {
  title: string;
  count: number;
  listRoute: string;
  hasAccentEdge?: boolean;
  children: ReactNode;
}

export function OverviewCard({
  title,
  count,
  listRoute,
  hasAccentEdge,
  children,
}: OverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <Panel role="region" aria-label={title} hasAccentEdge={hasAccentEdge}>
      <Touchable
        label={joinLabelParts([title, count > 0 && String(count), t('overview.seeAll')])}
        onPress={() => router.navigate(listRoute)}
        style={styles.heading}
      >
        <Row isSpread>
          <Row>
            <AppText variant="cardTitle">{title}</AppText>
            {count > 0 && <StatusPill label={String(count)} tone="neutral" />}
          </Row>
          <AppText weight="semibold" color={accent}>
            {t('overview.seeAll')}
          </AppText>
        </Row>
      </Touchable>
      {count === 0 && <AppText isSecondary>{t('overview.nothingNew')}</AppText>}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'center', marginVertical: -8 } });
