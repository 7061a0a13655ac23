import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Chip, ChipRow, ErrorNotice, Sheet } from '../../ui';
import { TextField, useFieldSchemas, useFormSubmit, useZodForm } from '../../ui/form';
import { useDocumentSummary, useUpdateDocument, type StoredDocument } from './queries';

const TAG_LIMITS = { maxCount: 10, maxLength: 40 };

interface EditDocumentSheetProps {
  document: StoredDocument;
  onClose: () => void;
}

type FormControl = Control<
  { name: string; tags: string },
  unknown,
  { name: string; tags: string[] }
>;

function parseTags(text: string): string[] {
  return text
    .split(/[,，、]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

function areTagsValid(tags: string[]): boolean {
  return (
    tags.length <= TAG_LIMITS.maxCount && tags.every((tag) => tag.length <= TAG_LIMITS.maxLength)
  );
}

/** Offers the tags that the organization's other documents have. */
function TagSuggestions({ control }: { control: FormControl }): ReactNode {
  const { field } = useController({ control, name: 'tags' });
  const tags = parseTags(field.value);
  const suggestions = useDocumentSummary().data?.tags.filter((tag) => !tags.includes(tag));
  if (!suggestions?.length) return null;
  return (
    <ChipRow wrap>
      {suggestions.slice(0, 6).map((tag) => (
        <Chip key={tag} label={tag} onPress={() => field.onChange([...tags, tag].join(', '))} />
      ))}
    </ChipRow>
  );
}

/** Open while it is mounted. */
export function EditDocumentSheet({ document, onClose }: EditDocumentSheetProps): ReactNode {
  const { t } = useTranslation('documents');
  const fields = useFieldSchemas();
  const updateDocument = useUpdateDocument(document.id);
  const schema = z.object({
    name: fields.text(200),
    tags: z.string().transform(parseTags).refine(areTagsValid, t('edit.tagsInvalid', TAG_LIMITS)),
  });
  const form = useZodForm(schema, { name: document.name, tags: document.tags.join(', ') });
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    (values) => updateDocument.mutateAsync(values),
    onClose,
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      dismissible={!isSubmitting}
      title={t('edit.title')}
      footer={
        <Button
          label={t('actions.save', { ns: 'common' })}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField control={form.control} name="name" label={t('edit.name')} />
      <TextField
        control={form.control}
        name="tags"
        label={t('edit.tags')}
        hint={t('edit.tagsHint')}
      />
      <TagSuggestions control={form.control} />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
