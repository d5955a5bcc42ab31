import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/choice-list';
import type { Disclosure } from '@/hooks/use-disclosure';
import { usePreference } from '@/hooks/use-preferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { APPEARANCES } from '@/store/preferences';

export function LanguageSheet(sheet: Disclosure): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const choices = [
    { value: 'system' as const, label: t('settings.phoneLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <ChoiceSheet
      {...sheet}
      label={t('settings.language')}
      choices={choices}
      selected={language}
      onSelect={setLanguage}
    />
  );
}

export function AppearanceSheet(sheet: Disclosure): ReactNode {
  const { t } = useTranslation();
  const [appearance, setAppearance] = usePreference('appearance');
  const choices = APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }));
  return (
    <ChoiceSheet
      {...sheet}
      label={t('settings.appearance')}
      choices={choices}
      selected={appearance}
      onSelect={setAppearance}
    />
  );
}
