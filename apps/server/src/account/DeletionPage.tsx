import type { Language } from '@stepjam/core/api/auth';
import type { VNode } from 'preact';

import { Page } from '../pages/Page.tsx';
import { DELETION_WORDING, type DeletionStep } from './wording.ts';

export const DELETION_PATH = '/delete-account';

const STEPS_THAT_ASK: DeletionStep[] = ['ask', 'invalid', 'limited', 'expired'];

interface DeletionPageProps {
  language: Language;
  step: DeletionStep;
  typedEmail?: string;
}

export function DeletionPage({ language, step, typedEmail }: DeletionPageProps): VNode {
  const wording = DELETION_WORDING[language];
  const { title, body } = wording.steps[step];

  return (
    <Page language={language} title={title}>
      <h1>{title}</h1>
      <p class="quiet">{body}</p>

      {STEPS_THAT_ASK.includes(step) && (
        <form method="post" action={DELETION_PATH}>
          <label>
            {wording.emailLabel}
            <input type="email" name="email" autocomplete="email" value={typedEmail} required />
          </label>
          <button class="button main">{wording.send}</button>
        </form>
      )}

      {step === 'confirm' && (
        <form method="post">
          <button class="button danger">{wording.confirm}</button>
        </form>
      )}
    </Page>
  );
}
