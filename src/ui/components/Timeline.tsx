import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { formatNearbyTime } from '@/i18n/format';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { useTheme } from '@/ui/theme/useTheme';

export interface TimelineStep {
  label: string;
  /** When the step happened; null if it has not. */
  at: string | null;
  /** A step that ended the flow early, such as a cancellation. */
  isStopped?: boolean;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { colors } = useTheme();

  function renderConnector(from: TimelineStep | undefined, to: TimelineStep | undefined) {
    const color = to?.at ? colors.primary : colors.border;
    return <View style={[styles.connector, from && to && { backgroundColor: color }]} />;
  }

  return (
    <Row align="flex-start">
      {steps.map((step, index) => {
        const color = step.isStopped ? colors.textSecondary : colors.primary;
        return (
          <Column key={step.label} grow align="center" accessible>
            <Row style={styles.track}>
              {renderConnector(steps[index - 1], step)}
              <View
                style={[
                  styles.marker,
                  step.at
                    ? { backgroundColor: color, borderColor: color }
                    : { borderColor: colors.borderStrong },
                ]}
              >
                {step.at && <Icon icon={step.isStopped ? X : Check} size={14} color="onPrimary" />}
              </View>
              {renderConnector(step, steps[index + 1])}
            </Row>
            <Typography variant="detailStrong" align="center" maxFontSizeMultiplier={1.3}>
              {step.label}
            </Typography>
            {step.at && (
              <Typography
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {formatNearbyTime(step.at)}
              </Typography>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', marginBottom: 4 },
  connector: { flex: 1, height: 2 },
  marker: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
