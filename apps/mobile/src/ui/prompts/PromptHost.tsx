import { createContext, type ReactNode, useMemo, useState } from 'react';

import { useProvided } from '../useProvided.ts';
import { ConfirmSheet, type Question } from './ConfirmSheet.tsx';
import { type Menu, MenuSheet } from './MenuSheet.tsx';

interface Prompts {
  openMenu: (menu: Menu) => void;
  confirm: (question: Question) => void;
}

const PromptsContext = createContext<Prompts | null>(null);

/** Every screen has its own host, because iOS presents a modal only from the topmost screen. */
export function PromptHost({ children }: { children: ReactNode }): ReactNode {
  const [menu, setMenu] = useState<Menu | null>(null);
  const [question, setQuestion] = useState<Question | null>(null);
  const prompts = useMemo(() => ({ openMenu: setMenu, confirm: setQuestion }), []);

  return (
    <PromptsContext value={prompts}>
      {children}
      {menu && <MenuSheet menu={menu} onClose={() => setMenu(null)} />}
      {question && <ConfirmSheet question={question} onClose={() => setQuestion(null)} />}
    </PromptsContext>
  );
}

export function usePrompts(): Prompts {
  return useProvided(PromptsContext, 'PromptHost');
}
