import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ListGroup, ListRow, Row, Sheet } from '../../../ui';
import { useFormSubmit, type FieldProps } from '../../../ui/form';
import type { LaytimeTerms } from './definitions';
import { LaytimeTermsCard } from './LaytimeTermsCard';
import { TermsFields } from './TermsFields';
import { useTermsForm } from './termsForm';

/** The schema of a `LaytimeTermsField`, whose sheet has already validated the value. */
export const laytimeTermsSchema = z.custom<LaytimeTerms | null>();

interface LaytimeTermsFieldProps<TValues extends FieldValues> extends Pick<
  FieldProps<TValues>,
  'control' | 'name'
> {
  currency: string;
}

/** Holds the terms in their API form, or null. Closing the sheet keeps what was typed in it. */
export function LaytimeTermsField<TValues extends FieldValues>({
  control,
  name,
  currency,
}: LaytimeTermsFieldProps<TValues>): ReactNode {
  const { t } = useTranslation('laytime');
  const { field } = useController({ control, name });
  const terms: LaytimeTerms | null = field.value;
  const form = useTermsForm(terms);
  const [isOpen, setIsOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const { submit } = useFormSubmit(form, field.onChange, () => setIsOpen(false));
  const openSheet = () => setIsOpen(true);

  return (
    <>
      {terms ? (
        <LaytimeTermsCard terms={terms} currency={currency}>
          <Row wrap>
            <Button compact variant="muted" label={t('form.edit')} onPress={openSheet} />
            <Button
              compact
              variant="muted"
              label={t('form.remove')}
              onPress={() => field.onChange(null)}
            />
          </Row>
        </LaytimeTermsCard>
      ) : (
        <ListGroup>
          <ListRow
            icon={Timer}
            title={t('form.add')}
            subtitle={t('form.addHint')}
            onPress={openSheet}
          />
        </ListGroup>
      )}
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('terms.title')}
        footer={<Button label={t('form.apply')} onPress={submit} />}
      >
        <TermsFields
          form={form}
          currency={currency}
          isExpanded={isExpanded}
          onExpand={() => setIsExpanded(true)}
        />
      </Sheet>
    </>
  );
}
