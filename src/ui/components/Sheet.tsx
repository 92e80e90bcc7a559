import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { commonText } from '@/i18n/common';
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
}

/**
 * A bottom sheet that is open for as long as it is rendered. Its children are rendered at the root
 * of the app, so they do not see the contexts of the screen.
 */
export function Sheet({ title, onClose, isBusy = false, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    sheet?.present();
    return () => {
      isMountedRef.current = false;
      sheet?.dismiss();
    };
  }, []);

  useAndroidBackButton(() => {
    if (!isBusy) onClose();
  });

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isBusy ? 'none' : 'close'}
        accessible={false}
      />
    ),
    [isBusy],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The sheet also reports the dismissal that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
      enablePanDownToClose={!isBusy}
      backdropComponent={renderBackdrop}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      keyboardBlurBehavior="restore"
      accessible={false}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: RADIUS.sheet }}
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
            <IconButton icon={X} label={commonText.close} onPress={onClose} isDisabled={isBusy} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
