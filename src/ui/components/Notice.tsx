import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorText, getPaymentErrorText } from '@/i18n/errors';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { TONES, type Tone } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';
import { RADIUS } from '@/ui/theme/tokens';
import { useIsLargeText, useTheme } from '@/ui/theme/useTheme';

const TONE_ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Makes the whole notice a button, which ends in `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Notice({ tone = 'warning', onPress, actionLabel, ...props }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isLargeText = useIsLargeText();
  const action = actionLabel ? (
    <Typography variant="detailStrong" color="primary">
      {actionLabel}
    </Typography>
  ) : null;
  const content = (
    <Row
      gap="md"
      padding="md"
      role={tone === 'error' ? 'alert' : undefined}
      style={{
        backgroundColor: colors[background],
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors[tone === 'neutral' ? 'border' : background],
      }}
    >
      <Icon icon={props.icon ?? TONE_ICONS[tone]} color={foreground} />
      <Column grow>
        <Typography variant={props.message ? 'label' : 'detail'}>{props.title}</Typography>
        {props.message ? (
          <Typography variant="detail" color="textSecondary">
            {props.message}
          </Typography>
        ) : null}
        {isLargeText && action}
      </Column>
      {!isLargeText && action}
      {onPress && !actionLabel && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </Row>
  );
  return onPress ? (
    <PressableSurface onPress={() => onPress()}>{content}</PressableSurface>
  ) : (
    content
  );
}

/** Shows and announces why an action failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error, isPayment }: { error: unknown; isPayment?: boolean }) {
  const getText = isPayment ? getPaymentErrorText : getErrorText;
  const text = error ? getText(error) : null;
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return text ? <Notice tone="error" title={text} /> : null;
}
