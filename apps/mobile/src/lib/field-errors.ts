import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { refusalOf } from './api-errors';

/**
 * Shows a refusal's messages on a form. `fields` maps the server's names to the form's.
 * Returns false where no field took a message, so that the caller explains the error another way.
 */
export function showFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fields: Record<string, FieldPath<Values>>,
): boolean {
  const messages = refusalOf(error)?.fields ?? {};
  const refused = Object.entries(fields).filter(([serverName]) => serverName in messages);
  for (const [serverName, field] of refused) setError(field, { message: messages[serverName] });
  return refused.length > 0;
}
