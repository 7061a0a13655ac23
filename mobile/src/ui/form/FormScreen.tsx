import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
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
  /** A second way to save, such as a draft. `onSuccess` follows it too. */
  secondarySubmit?: { label: string; onSubmit: (values: TOutput) => TResult | Promise<TResult> };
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
  secondarySubmit,
  onSuccess,
}: FormScreenProps<TValues, TOutput, TResult>): ReactNode {
  const { haptics } = usePlatform();
  const animated = !useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback(
    (frame: View) => {
      if (!contentRef.current) return;
      frame.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y, animated }),
      );
    },
    [animated],
  );

  const [isSecondaryPressed, setIsSecondaryPressed] = useState(false);
  const pressedHandlerRef = useRef(onSubmit);

  async function saveValues(values: TOutput): Promise<TResult> {
    const result = await pressedHandlerRef.current(values);
    // The saved values become the defaults, so the form is no longer dirty.
    form.reset(form.getValues(), { keepValues: true });
    haptics.playSuccess();
    return result;
  }
  const { submit, isSubmitting, error } = useFormSubmit(form, saveValues, onSuccess);

  function handlePress(handler: typeof onSubmit, isSecondary: boolean): void {
    pressedHandlerRef.current = handler;
    setIsSecondaryPressed(isSecondary);
    submit();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} subtitle={subtitle} trailing={headerTrailing} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <ButtonRow>
            {secondarySubmit && (
              <Button
                fillWhenWrapped
                variant="muted"
                label={secondarySubmit.label}
                loading={isSubmitting && isSecondaryPressed}
                disabled={isSubmitDisabled || (isSubmitting && !isSecondaryPressed)}
                onPress={() => handlePress(secondarySubmit.onSubmit, true)}
              />
            )}
            <Button
              fill
              label={submitLabel}
              loading={isSubmitting && !isSecondaryPressed}
              disabled={isSubmitDisabled || (isSubmitting && isSecondaryPressed)}
              onPress={() => handlePress(onSubmit, false)}
            />
          </ButtonRow>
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
