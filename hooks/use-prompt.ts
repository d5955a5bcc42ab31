import { createContext, useContext } from 'react';

export interface PromptOptions {
  title: string;
  text: string;
  /** Without it, the prompt only informs and has a single Close button. */
  confirmLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms. */
export type ShowPrompt = (options: PromptOptions) => Promise<boolean>;

export const PromptContext = createContext<ShowPrompt | null>(null);

export function usePrompt(): ShowPrompt {
  const showPrompt = useContext(PromptContext);
  if (!showPrompt) throw new Error('usePrompt was called outside PromptContext.');
  return showPrompt;
}
