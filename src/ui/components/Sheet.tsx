import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export const IsInSheetContext = createContext(false);

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Keeps the sheet open while its action is running. */
  isBusy?: boolean;
  /** Makes the close button and Android's back button ask first, and turns off closing by gesture. */
  hasUnsavedInput?: boolean;
}

/** A sibling of the screens, which VoiceOver therefore skips while a sheet is open. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/**
 * A bottom sheet that is open for as long as it is rendered. Its children are rendered at the root
 * of the app, so they do not see the contexts of the screen.
 */
export function Sheet({ title, onClose, isBusy, hasUnsavedInput, children }: SheetProps) {
  const { confirmAction } = usePrompts();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const canCloseByGesture = !isBusy && !hasUnsavedInput;

  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    // A sheet avoids the keyboard only for its own inputs, so the screen's would cover it.
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      isMountedRef.current = false;
      sheet?.dismiss();
    };
  }, []);

  async function requestClose(): Promise<void> {
    if (isBusy) return;
    if (!hasUnsavedInput || (await confirmAction(commonText.discardChanges))) onClose();
  }

  useAndroidBackButton(requestClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={canCloseByGesture ? 'close' : 'none'}
        accessible={false}
      />
    ),
    [canCloseByGesture],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The sheet also reports the dismissal that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
      enablePanDownToClose={canCloseByGesture}
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      keyboardBlurBehavior="restore"
      accessible={false}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
      handleIndicatorStyle={{ backgroundColor: colors.borderStrong, width: 36 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="md"
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
        >
          <Row justify="space-between" style={{ marginEnd: -SPACING.md }}>
            <Typography variant="title" maxFontSizeMultiplier={1.4}>
              {title}
            </Typography>
            <IconButton
              icon={X}
              label={commonText.close}
              onPress={requestClose}
              isDisabled={isBusy}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // In the dark theme the backdrop alone does not show the sheet's edge.
  background: {
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
});
