import { setStringAsync } from 'expo-clipboard';

import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface CodePlateProps {
  code: string;
  isLarge?: boolean;
}

/** A pickup code, gift code or reference, spoken character by character. A press copies it. */
export function CodePlate({ code, isLarge }: CodePlateProps) {
  const { colors } = useTheme();
  const { showToast } = usePrompts();
  const middleIndex = Math.ceil(code.length / 2);

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast(commonText.codeCopied);
  }

  return (
    <PressableSurface
      onPress={copyCode}
      aria-label={`${[...code].join(' ')}. ${commonText.copyCode}`}
      testID="code-plate"
      style={{
        backgroundColor: colors.accent,
        borderRadius: RADIUS.control,
        paddingHorizontal: isLarge ? SPACING.lg : SPACING.md,
        paddingVertical: SPACING.sm,
      }}
    >
      <Typography
        variant="display"
        role={undefined}
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={
          isLarge ? { letterSpacing: 4 } : { fontSize: 20, lineHeight: 26, letterSpacing: 1.5 }
        }
      >
        {`${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`}
      </Typography>
    </PressableSurface>
  );
}
