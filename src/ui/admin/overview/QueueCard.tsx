import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { AdminOverview } from '@/api/schema';
import { overviewText as text } from '@/i18n/admin/overview';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Column } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useIsLargeText, useTheme } from '@/ui/theme/useTheme';

const QUEUES = [
  { key: 'openTicketCount', label: text.openTickets, route: '/admin/tickets' },
  { key: 'unpaidStatementCount', label: text.unpaidStatements, route: '/admin/payouts' },
  { key: 'lateTopUpCount', label: text.lateTopUps, route: '/admin/late-top-ups' },
] as const;

export function QueueCard({ overview }: { overview: AdminOverview }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasWork = QUEUES.some(({ key }) => overview[key] > 0);
  return (
    <GradientSurface gradient="brand" style={styles.card}>
      <Typography variant="heading" color="onFeature">
        {hasWork ? text.waiting : text.nothingWaiting}
      </Typography>
      <Column gap="sm" style={!isLargeText && styles.tiles}>
        {QUEUES.map(({ key, label, route }) => (
          <PressableSurface
            key={key}
            aria-label={`${label}: ${overview[key]}`}
            onPress={() => router.navigate(route)}
            style={[
              styles.tile,
              isLargeText && styles.wideTile,
              { backgroundColor: colors.featureControl },
            ]}
          >
            <Typography variant="amountLarge" color="onFeature" style={styles.count}>
              {overview[key]}
            </Typography>
            <Typography variant="caption" color="onFeature">
              {label.replace(' ', '\n')}
            </Typography>
          </PressableSurface>
        ))}
      </Column>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  tiles: { flexDirection: 'row' },
  tile: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.control },
  wideTile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
  },
  count: { fontSize: 28, lineHeight: 36 },
});
