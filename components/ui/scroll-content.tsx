import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useDisplay, usePalette } from '@/hooks/use-display';
import { RevealViewContext } from '@/hooks/use-error-focus';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { ContentColumn, Footer, useScrollSlots } from './screen';

/** Leaves a field's label and error in sight around the revealed view. */
const REVEAL_MARGIN = 48;
const SCROLL_THROTTLE_MS = 100;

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
  const viewport = useRef({ top: 0, height: 0 });
  const revealView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // Scrolls as little as possible. Of a view that does not fit, the top wins.
      const minOffset = top + height + REVEAL_MARGIN - viewport.current.height;
      const offset = Math.min(Math.max(viewport.current.top, minOffset), top - REVEAL_MARGIN);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }, []);

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        tabIndex={isFocusable ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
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
