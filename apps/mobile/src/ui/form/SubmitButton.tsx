import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../Button.tsx';
import { useFormContext } from './contexts.ts';

/** Stays enabled while the form is invalid, so that a press can show what is wrong. */
export function SubmitButton(props: Omit<ButtonProps, 'busy' | 'onPress'>): ReactNode {
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);

  return (
    <Button
      variant="primary"
      busy={isSubmitting}
      onPress={() => void form.handleSubmit()}
      {...props}
    />
  );
}
