import { type ReactNode, useCallback, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { spacing } from '../theme';
import { DiscardGuard } from './DiscardGuard';
import { ScrollToFieldContext } from './useFieldFocus';
import { useFormSubmit } from './useFormSubmit';

interface FormScreenProps<TValues extends FieldValues, TOutput, TResult> {
  form: UseFormReturn<TValues, unknown, TOutput>;
  title: string;
  subtitle?: string;
  headerTrailing?: ReactNode;
  children: ReactNode;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Saves the parsed values. The discard guard is still active while it runs. */
  onSubmit: (values: TOutput) => TResult | Promise<TResult>;
  /** Runs once the discard guard is inactive, so navigate here. */
  onSuccess?: (result: TResult) => void;
}

/** A screen of fields with a submit button, server errors, scrolling to the first error and a discard guard. */
export function FormScreen<TValues extends FieldValues, TOutput, TResult>({
  form,
  title,
  subtitle,
  headerTrailing,
  children,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onSuccess,
}: FormScreenProps<TValues, TOutput, TResult>): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback((frame: View) => {
    if (!contentRef.current) return;
    frame.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  async function saveValues(values: TOutput): Promise<TResult> {
    const result = await onSubmit(values);
    // The saved values become the defaults, so the form is no longer dirty.
    form.reset(form.getValues(), { keepValues: true });
    return result;
  }
  const { submit, isSubmitting, error } = useFormSubmit(form, saveValues, onSuccess);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} subtitle={subtitle} trailing={headerTrailing} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={submitLabel}
            loading={isSubmitting}
            disabled={isSubmitDisabled}
            onPress={submit}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={{ gap: spacing.lg }}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
