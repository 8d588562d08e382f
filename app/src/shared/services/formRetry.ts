import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { hideToast, showError, useToast } from './toast';

/**
 * Call it as a form is sent, and use the result in place of `showError`. Its Retry lasts only until the form changes:
 * after that it would send the old values, and its success would throw away the new.
 */
export function showErrorFor<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
): typeof showError {
  const sent = JSON.stringify(form.getValues());
  const hasChanged = (): boolean => JSON.stringify(form.getValues()) !== sent;
  return (error, retry) => {
    if (hasChanged()) return showError(error);
    showError(error, retry);
    const toast = useToast.getState().current;
    const stop = form.subscribe({
      formState: { values: true },
      callback() {
        if (!hasChanged()) return;
        stop();
        if (useToast.getState().current === toast) hideToast();
      },
    });
  };
}
