import type { Control } from 'react-hook-form';

import type { Schema } from '../../../core/api/types';
import type { Statement } from '../queries';

export type FormValues = Record<
  'loadedT' | 'demurrageAmount' | 'despatchAmount' | 'remark',
  string
>;

export interface FormPartProps {
  statement: Statement;
  control: Control<FormValues, unknown, Omit<Schema<'StatementAmendmentRequest'>, 'revision'>>;
}
