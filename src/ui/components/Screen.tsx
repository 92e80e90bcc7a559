import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectivityStrip } from '@/ui/components/ConnectivityStrip';
import { ScreenHeader } from '@/ui/components/ScreenHeader';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface ScreenProps extends PropsWithChildren {
  /** Adds a header with a back button. */
  title?: string;
  headerActions?: ReactNode;
  /** The tab bar below takes the bottom inset. */
  isTab?: boolean;
  /** The content starts under the status bar and applies the top inset itself. */
  isFullBleed?: boolean;
  /** Pinned above the keyboard and the home indicator; usually the primary action. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and the connectivity notice. */
export function Screen({
  title,
  headerActions,
  isTab,
  isFullBleed,
  footer,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, { paddingTop: isFullBleed ? 0 : insets.top }]}>
        {title !== undefined && <ScreenHeader title={title} actions={headerActions} />}
        <View style={styles.fill}>{children}</View>
        <ConnectivityStrip />
        {footer ? (
          <View
            style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            {footer}
          </View>
        ) : null}
        {!isTab && (
          <View
            style={{ height: insets.bottom, backgroundColor: footer ? colors.surface : undefined }}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen margin and even gaps. */
export function ScrollContent({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
  },
  scrollContent: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
});
