import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Column, Row } from '@/ui/components/Layout';
import { IsInSheetContext } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { TYPOGRAPHY, type TypographyVariant } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A string, such as "₹" or "+91", or an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  variant?: TypographyVariant;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  variant = 'body',
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input, which takes the same props.
  const Input = use(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const activeBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderColor = error ? colors.error : activeBorderColor;
  const message = error ?? hint;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Typography variant="detailStrong" color="textSecondary" aria-hidden>
          {label}
        </Typography>
      )}
      <Row
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {typeof leading === 'string' ? (
          <Typography
            variant={variant}
            color="textSecondary"
            role={undefined}
            style={styles.prefix}
          >
            {leading}
          </Typography>
        ) : (
          leading
        )}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.textPrimary, fontFamily, fontSize },
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </Row>
      {message ? (
        <Typography variant="detail" color={error ? 'error' : 'textSecondary'} aria-live="polite">
          {message}
        </Typography>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingStart: SPACING.md + 2,
    gap: SPACING.sm,
  },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.sm,
    paddingStart: 0,
    paddingEnd: SPACING.sm,
  },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
