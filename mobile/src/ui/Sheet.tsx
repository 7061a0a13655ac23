import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../platform/PlatformContext';
import { IconButton } from './IconButton';
import { ModalLayer } from './modalLayers';
import { Row } from './Row';
import { SheetScrollView } from './SheetScrollView';
import { Stack } from './Stack';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from './theme';
import { registerOpenSheet } from './toastStore';
import { useAndroidBack } from './useAndroidBack';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

const InSheetContext = createContext(false);

export function useIsInSheet(): boolean {
  return useContext(InSheetContext);
}

export interface SheetProps {
  visible: boolean;
  /** Called when the user closes the sheet; it must set `visible` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** Set to false for a full-height sheet whose content is a `BottomSheetFlatList`. */
  scroll?: boolean;
  /** Set to false to ignore the backdrop, drag, close button and Android back button. */
  dismissible?: boolean;
}

/**
 * A modal bottom sheet. Its content renders at `UiProvider`, so it cannot read a React context
 * that is provided between `UiProvider` and the sheet.
 */
export function Sheet({ visible, ...sheetProps }: SheetProps): ReactNode {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

/** Hides the sheet while a screen that opened later, such as a linked record, covers its own. */
function OpenSheet(props: Omit<SheetProps, 'visible'>): ReactNode {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);
  return isCovered ? null : <PresentedSheet {...props} />;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  children,
  footer,
  scroll = true,
  dismissible = true,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { moveScreenReaderFocus } = usePlatform();
  const modalRef = useRef<BottomSheetModal>(null);
  const headingRef = useRef<View>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  function requestClose(): void {
    if (dismissible) onClose();
  }
  useAndroidBack(requestClose);

  function focusHeading(snapIndex: number): void {
    const isOpenWithoutInput = snapIndex === 0 && !Keyboard.isVisible();
    if (isOpenWithoutInput && headingRef.current) moveScreenReaderFocus(headingRef.current);
  }

  function handleDismiss(): void {
    // Unmounting also ends in onDismiss, when the caller may already have opened another sheet.
    if (modalRef.current) onClose();
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={[
        styles.content,
        !scroll && styles.fill,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <Row>
        <Stack gap="none" fill>
          <View ref={headingRef} accessible>
            <Text variant="section" role="heading">
              {title}
            </Text>
          </View>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Stack>
        <IconButton icon={X} label={t('actions.close')} disabled={!dismissible} onPress={onClose} />
      </Row>
      <InSheetContext value>
        {children}
        {footer}
      </InSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enableDynamicSizing={scroll}
      snapPoints={scroll ? undefined : FULL_HEIGHT_SNAP_POINTS}
      enablePanDownToClose={dismissible}
      keyboardBlurBehavior="restore"
      onChange={focusHeading}
      onDismiss={handleDismiss}
      containerComponent={ModalLayer}
      backdropComponent={dismissible ? ClosingBackdrop : StaticBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      {scroll ? <SheetScrollView>{content}</SheetScrollView> : content}
    </BottomSheetModal>
  );
}

function SheetBackground(): ReactNode {
  return <View style={[styles.background, { backgroundColor: useTheme().colors.card }]} />;
}

/** The library's handle is announced, in English, as a slider. Screen readers use Close instead. */
function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.inputBorder }]} />;
}

function ClosingBackdrop(props: BottomSheetBackdropProps & { pressBehavior?: number }): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactNode {
  // Snapping to the current index, unlike 'none', keeps touches from reaching the screen behind.
  return <ClosingBackdrop {...props} pressBehavior={0} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginVertical: 10 },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    pointerEvents: 'none',
  },
});
