import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useDisplay } from '@/hooks/use-display';
import { AppText } from './app-text';
import { GlyphTile, type Glyph } from './glyph-tile';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Column } from './stack';
import { joinLabelParts, Touchable } from './touchable';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
  glyph?: Glyph;
}

interface ChoiceListProps<Value extends string> {
  label: string;
  choices: Choice<Value>[];
  selected: string;
  onSelect(value: Value): void;
  /** Shows only the selected choice. */
  isCollapsed?: boolean;
  firstChoiceRef?: Ref<View>;
}

export function ChoiceList<Value extends string>({
  label,
  choices,
  selected,
  isCollapsed,
  onSelect,
  firstChoiceRef,
}: ChoiceListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { palette, isNarrow } = useDisplay();
  const selectedIcon = isCollapsed ? 'chevron-down' : 'check-circle';
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {choices.map((choice, index) => {
        const isSelected = choice.value === selected;
        if (isCollapsed && !isSelected) return null;
        return (
          <Touchable
            key={choice.value}
            ref={index === 0 ? firstChoiceRef : undefined}
            role="radio"
            label={joinLabelParts([choice.label, choice.hint])}
            aria-checked={isSelected}
            accessibilityHint={isCollapsed ? t('common.showChoices') : undefined}
            onPress={() => onSelect(choice.value)}
            style={[
              styles.choice,
              { backgroundColor: palette.card, borderColor: isSelected ? palette.accent : palette.line },
            ]}
          >
            {choice.glyph && !isNarrow && <GlyphTile {...choice.glyph} size={40} />}
            <View style={styles.texts}>
              <AppText variant="label">{choice.label}</AppText>
              {choice.hint !== undefined && (
                <AppText variant="caption" isSecondary>
                  {choice.hint}
                </AppText>
              )}
            </View>
            <Icon
              name={isSelected ? selectedIcon : 'circle'}
              color={isSelected ? palette.accent : palette.outline}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

interface ChoiceSheetProps<Value extends string> extends ChoiceListProps<Value> {
  isOpen: boolean;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  isOpen,
  onClose,
  onSelect,
  ...listProps
}: ChoiceSheetProps<Value>): ReactNode {
  function selectAndClose(value: Value): void {
    onClose();
    onSelect(value);
  }
  return (
    <Sheet title={listProps.label} isOpen={isOpen} onClose={onClose}>
      <ChoiceList {...listProps} onSelect={selectAndClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1 },
});
