import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptContext, type PromptOptions, type ShowPrompt } from '@/hooks/use-prompt';
import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { Sheet } from './sheet';

type OpenPrompt = PromptOptions & { onAnswer(isConfirmed: boolean): void };

function Prompt({ title, text, confirmLabel, isDestructive, onAnswer }: OpenPrompt): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isOpen isDialog onClose={() => onAnswer(false)}>
      <AppText selectable>{text}</AppText>
      <ActionButton
        variant="secondary"
        label={t(confirmLabel ? 'actions.cancel' : 'actions.close')}
        onPress={() => onAnswer(false)}
      />
      {confirmLabel !== undefined && (
        <ActionButton
          variant={isDestructive ? 'danger' : 'primary'}
          icon={isDestructive ? 'trash-2' : undefined}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      )}
    </Sheet>
  );
}

export function PromptProvider({ children }: { children: ReactNode }): ReactNode {
  const [prompt, setPrompt] = useState<OpenPrompt | null>(null);
  const showPrompt = useCallback<ShowPrompt>(
    (options) =>
      new Promise((resolve) => {
        function onAnswer(isConfirmed: boolean): void {
          setPrompt(null);
          resolve(isConfirmed);
        }
        setPrompt({ ...options, onAnswer });
      }),
    [],
  );
  return (
    <PromptContext value={showPrompt}>
      {children}
      {prompt && <Prompt {...prompt} />}
    </PromptContext>
  );
}
