import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDisplay } from '@/hooks/use-display';
import { useLinks } from '@/hooks/use-links';
import { splitIntoSegments } from '@/rules/links';
import { AppText } from './app-text';

/** Plain, selectable text whose https links and phone numbers can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const { palette, formatter } = useDisplay();
  const { openUrl, callNumber } = useLinks();
  return (
    <AppText selectable>
      {splitIntoSegments(text).map((segment, index) =>
        segment.kind === 'text' ? (
          segment.text
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => (segment.kind === 'url' ? openUrl(segment.target) : callNumber(segment.target))}
            style={[styles.link, { color: palette.accent }]}
          >
            {formatter.isolateNumber(segment.text)}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
