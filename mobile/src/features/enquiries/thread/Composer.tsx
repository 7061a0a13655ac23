import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import {
  ErrorNotice,
  fonts,
  IconButton,
  MIN_TOUCH_TARGET,
  Row,
  spacing,
  useTheme,
} from '../../../ui';
import { DiscardGuard } from '../../../ui/form';
import { useSendMessage } from '../queries';

const MAX_TEXT_LENGTH = 4000;
const MAX_VISIBLE_LINES = 5;
const LINE_HEIGHT = 20;
const MAX_FONT_SCALE = 2;
/** The input's vertical padding and borders. */
const FRAME_HEIGHT = MIN_TOUCH_TARGET - LINE_HEIGHT;

/** The text stays in the field until the server has stored it. */
export function Composer({ enquiryId }: { enquiryId: string }): ReactNode {
  const { t } = useTranslation('enquiries');
  const { colors } = useTheme();
  const lineHeight = LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const sendMessage = useSendMessage(enquiryId);
  const { control, getValues } = useForm({ defaultValues: { text: '' } });
  const { field } = useController({ control, name: 'text' });
  const text = field.value;

  function removeSentText(): void {
    // The user may have continued to type during the request.
    const currentText = getValues('text');
    if (currentText.startsWith(text)) field.onChange(currentText.slice(text.length).trimStart());
  }

  return (
    <>
      <ErrorNotice error={sendMessage.error} />
      <Row align="flex-end">
        <TextInput
          multiline
          value={text}
          onChangeText={field.onChange}
          aria-label={t('thread.message')}
          placeholder={t('thread.message')}
          placeholderTextColor={colors.secondaryText}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { maxHeight: (text === '' ? 1 : MAX_VISIBLE_LINES) * lineHeight + FRAME_HEIGHT },
            { color: colors.text, borderColor: colors.inputBorder },
          ]}
        />
        <IconButton
          variant="inverse"
          icon={ArrowUp}
          label={t('actions.send', { ns: 'common' })}
          loading={sendMessage.isPending}
          disabled={text.trim() === ''}
          onPress={() => sendMessage.mutate(text, { onSuccess: removeSentText })}
        />
      </Row>
      <DiscardGuard control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_TARGET / 2,
    fontFamily: fonts.regular,
    fontSize: 15,
    lineHeight: LINE_HEIGHT,
  },
});
