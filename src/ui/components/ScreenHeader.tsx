import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonText } from '@/i18n/common';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';

/** Goes back or, on a screen that a link opened, to the start. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ variant }: { variant?: 'floating' }) {
  return (
    <IconButton
      icon={ChevronLeft}
      label={commonText.back}
      onPress={navigateBack}
      variant={variant}
    />
  );
}

export function ScreenHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <Row style={styles.header}>
      <BackButton />
      <Typography
        role="heading"
        variant="label"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Typography>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  title: { flex: 1 },
  actions: { minWidth: TOUCH_TARGET },
});
