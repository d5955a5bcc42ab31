import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { useGoBack } from '@/hooks/use-go-back';
import { AppText } from './app-text';
import { IconButton, type IconAction } from './icon-button';

interface TitleBarProps {
  title: string;
  hasBackButton: boolean;
  action?: IconAction;
}

export function TitleBar({ title, hasBackButton, action }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const { palette, isNarrow } = useDisplay();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const slotStyle = !isNarrow && styles.slot;
  return (
    <LinearGradient
      colors={palette.gradient}
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <View style={styles.bar}>
        <View style={slotStyle}>
          {hasBackButton && (
            <IconButton variant="onGradient" icon="chevron-left" label={t('actions.back')} onPress={goBack} />
          )}
        </View>
        <AppText
          variant="cardTitle"
          role="heading"
          color={palette.onGradient}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={slotStyle}>{action && <IconButton {...action} variant="onGradient" />}</View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  slot: { width: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
