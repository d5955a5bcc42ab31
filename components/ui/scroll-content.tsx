import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useDisplay, usePalette } from '@/hooks/use-display';
import { RevealViewContext } from '@/hooks/use-error-focus';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { ContentColumn, Footer, useScrollSlots } from './screen';

/** Leaves a field's label in sight above the revealed view. */
const REVEAL_MARGIN = 96;

export function useRefreshControl(
  onRefresh: (() => Promise<void>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { accent, card } = usePalette();
  const { runAction, isRunning } = useExclusiveAction(async () => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={accent}
        colors={[accent]}
        progressBackgroundColor={card}
      />
    )
  );
}

interface ScrollContentProps {
  /** Pinned above the keyboard where there is room, and otherwise at the end of the content. */
  footer?: ReactNode;
  onRefresh?(): Promise<void>;
  /** Makes content without any control scrollable by keyboard. */
  isFocusable?: boolean;
  children: ReactNode;
}

export function ScrollContent({ footer, onRefresh, isFocusable, children }: ScrollContentProps): ReactNode {
  const { isShort } = useDisplay();
  const { tabs, paddingBottom } = useScrollSlots();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN), animated: false }),
    );
  }, []);

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        tabIndex={isFocusable ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={{ paddingBottom }}
      >
        {tabs}
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ContentColumn>
            {children}
            {isShort && footer}
          </ContentColumn>
        </View>
      </ScrollView>
      {!isShort && footer && <Footer>{footer}</Footer>}
    </RevealViewContext>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs } });
