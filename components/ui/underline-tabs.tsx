import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { usePorts } from '@/hooks/use-runtime';
import { AppText } from './app-text';
import { StatusPill } from './status-pill';
import { joinLabelParts, Touchable } from './touchable';

interface UnderlineTabsProps<Value extends string> {
  tabs: { value: Value; label: string; badge?: { count: number; label: string } }[];
  selected: Value;
  onSelect(value: Value): void;
}

/** With little room for text the tabs stack, so that their labels keep whole words. */
export function UnderlineTabs<Value extends string>({
  tabs,
  selected,
  onSelect,
}: UnderlineTabsProps<Value>): ReactNode {
  const { palette, isNarrow } = useDisplay();
  const { haptics } = usePorts();

  function selectTab(value: Value): void {
    haptics.playImpact('light');
    onSelect(value);
  }

  return (
    <View style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.line }]}>
      <View role="tablist" style={[styles.tabs, isNarrow && styles.wrappingTabs]}>
        {tabs.map(({ value, label, badge }) => (
          <Touchable
            key={value}
            role="tab"
            label={joinLabelParts([label, badge?.label])}
            aria-selected={value === selected}
            onPress={() => selectTab(value)}
            style={[
              styles.tab,
              !isNarrow && styles.equalTab,
              { borderColor: value === selected ? palette.accent : palette.card },
            ]}
          >
            <AppText
              variant={tabs.length > 2 ? 'body' : 'label'}
              weight="semibold"
              color={value === selected ? palette.accent : palette.secondaryText}
              isCentered
            >
              {label}
            </AppText>
            {badge && <StatusPill label={String(badge.count)} tone="accent" />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderBottomWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  wrappingTabs: { flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 3,
  },
  equalTab: { flexBasis: 0 },
});
