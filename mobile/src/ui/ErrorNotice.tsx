import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from './errorMessage';
import { Notice } from './Notice';

/** Shows the message of a failed action. Renders nothing while `error` is null or undefined. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? <Notice tone="error" message={getErrorMessage(error, t)} /> : null;
}
