import { Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/ui/components/ListRow';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { useTheme } from '@/ui/theme/useTheme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The platform's switch inside a full-size touch target. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={{ alignItems: 'center' }}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.borderStrong, true: colors.success }}
          thumbColor={colors.onFeature}
        />
      </View>
    </PressableSurface>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> &
  Omit<ToggleProps, 'label'>;

export function SwitchRow({ title, subtitle, leading, ...toggleProps }: SwitchRowProps) {
  const action = <Toggle label={title} {...toggleProps} />;
  return <ListRow title={title} subtitle={subtitle} leading={leading} action={action} />;
}
