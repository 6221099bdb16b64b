import { createFormHook } from '@tanstack/react-form';

import { fieldContext, formContext } from './contexts.ts';
import { EmailField } from './EmailField.tsx';
import { FailureBanner } from './FailureBanner.tsx';
import { PasswordField } from './PasswordField.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { TextField } from './TextField.tsx';

/** TanStack's `useForm`, with our fields, failure banner and submit button bound to it. */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { EmailField, PasswordField, TextField },
  formComponents: { FailureBanner, SubmitButton },
});
