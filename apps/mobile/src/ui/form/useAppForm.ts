import { createFormHook } from '@tanstack/react-form';

import { fieldContext, formContext } from './contexts.ts';
import { SubmitButton } from './SubmitButton.tsx';
import { TextField } from './TextField.tsx';

/** TanStack's `useForm`, with `field.TextField` and `form.SubmitButton` bound to it. */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField },
  formComponents: { SubmitButton },
});
