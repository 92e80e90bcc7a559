import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';
import type { ConfirmationRequest } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ request, onAnswer }: ConfirmationDialogProps) {
  const { colors } = useTheme();
  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => onAnswer(false)}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <ScrollView style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Column gap="sm" padding="xl" role="alertdialog" aria-label={request.title}>
            <Typography variant="heading">{request.title}</Typography>
            {request.message ? (
              <Typography color="textSecondary">{request.message}</Typography>
            ) : null}
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructiveOutlined' : 'primary'}
              onPress={() => onAnswer(true)}
              style={styles.confirmButton}
            />
            <Button
              label={request.cancelLabel ?? commonText.cancel}
              variant="text"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: RADIUS.sheet },
  confirmButton: { marginTop: SPACING.md },
});
