import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Wine from 'lucide-react-native/icons/wine';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';
import { Bottle } from '@/ui/components/Bottle';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const HERO_BOTTLES = [
  { genre: 'wine', labelIndex: 0 },
  { genre: 'whisky', labelIndex: 1 },
  { genre: 'gin', labelIndex: 0 },
  { genre: 'brandy', labelIndex: 4 },
] as const;
/** Below this screen height the hero shrinks, to keep the form in view. */
const SHORT_SCREEN_HEIGHT = 720;

export function WelcomeHero() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_SCREEN_HEIGHT;
  const bottleHeight = Math.min(height * (isShort ? 0.2 : 0.23), width * 0.46);
  const paddingTop = useSafeAreaInsets().top + (isShort ? SPACING.lg : SPACING.xxl);
  return (
    <View style={{ flexGrow: 1, borderBottomWidth: 10, borderColor: colors.accent }}>
      {useIsFocused() && <StatusBar style="light" />}
      <GradientSurface
        gradient="brand"
        style={{ flexGrow: 1, borderRadius: 0, paddingTop, paddingBottom: 0 }}
      >
        <Column gap={isShort ? 'sm' : 'md'} style={{ flexGrow: 1 }}>
          <Row gap="sm">
            <Icon icon={Wine} size={26} color="accent" />
            <Typography variant="heading" color="onFeature">
              {commonText.appName}
            </Typography>
          </Row>
          <Typography
            variant={isShort ? 'title' : 'display'}
            color="onFeature"
            maxFontSizeMultiplier={1.3}
            style={{ maxWidth: 290 }}
          >
            {onboardingText.headline}
          </Typography>
          {!isShort && <Typography color="onFeatureSecondary">{onboardingText.tagline}</Typography>}
        </Column>
        <Row justify="space-around" style={{ marginTop: SPACING.md, marginBottom: -5 }}>
          {HERO_BOTTLES.map((bottle) => (
            <Bottle key={bottle.genre} {...bottle} height={bottleHeight} />
          ))}
        </Row>
      </GradientSurface>
    </View>
  );
}
