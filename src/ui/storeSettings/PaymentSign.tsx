import type { Ref } from 'react';
import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { wrapText } from '@/core/text';
import { storeSettingsText } from '@/i18n/storeSettings';
import { LIGHT_COLORS, RADIUS } from '@/ui/theme/tokens';

const text = storeSettingsText.qr;

// Lengths are in the units of the view box.
const SIGN_WIDTH = 400;
const BAND_HEIGHT = 64;
const MARGIN = 36;
const QR_SIZE = SIGN_WIDTH - 2 * MARGIN;
const NAME_LINE_HEIGHT = 32;
/** A line of this many capital letters fits the sign. */
const MAX_NAME_LINE_LENGTH = 20;

interface SignTextProps {
  y: number;
  fontSize: number;
  fill: string;
  children: string;
}

/** Centred, in the system font, because an exported SVG cannot rely on the app's fonts. */
function SignText(props: SignTextProps) {
  return (
    <Text
      x={SIGN_WIDTH / 2}
      textAnchor="middle"
      fontFamily="sans-serif"
      fontWeight="bold"
      {...props}
    />
  );
}

interface PaymentSignProps {
  storeName: string;
  qrText: string;
  width: number;
  svgRef: Ref<Svg>;
}

/** The store's name and payment QR as one SVG, so that the shared picture is the whole sign. */
export function PaymentSign({ storeName, qrText, width, svgRef }: PaymentSignProps) {
  const { primary, onPrimary, surface, textPrimary } = LIGHT_COLORS;
  const nameLines = wrapText(storeName, MAX_NAME_LINE_LENGTH);
  const getBaseline = (lineNumber: number) =>
    BAND_HEIGHT + MARGIN / 2 + lineNumber * NAME_LINE_HEIGHT;
  const qrTop = getBaseline(nameLines.length) + MARGIN;
  const footerTop = qrTop + QR_SIZE + MARGIN;
  const signHeight = footerTop + BAND_HEIGHT;

  return (
    <View
      accessible
      role="img"
      aria-label={text.label(storeName)}
      style={{ alignSelf: 'center', borderRadius: RADIUS.feature, overflow: 'hidden' }}
    >
      <Svg
        ref={svgRef}
        width={width}
        height={Math.round((width * signHeight) / SIGN_WIDTH)}
        viewBox={`0 0 ${SIGN_WIDTH} ${signHeight}`}
      >
        <Rect width={SIGN_WIDTH} height={signHeight} fill={primary} />
        <Rect y={BAND_HEIGHT} width={SIGN_WIDTH} height={footerTop - BAND_HEIGHT} fill={surface} />
        <SignText y={41} fontSize={24} fill={onPrimary}>
          {text.signTitle}
        </SignText>
        {nameLines.map((line, index) => (
          <SignText key={index} y={getBaseline(index + 1)} fontSize={26} fill={textPrimary}>
            {line}
          </SignText>
        ))}
        <G transform={`translate(${MARGIN} ${qrTop})`}>
          <QRCodeSvg value={qrText} size={QR_SIZE} />
        </G>
        <SignText y={footerTop + 38} fontSize={18} fill={onPrimary}>
          {text.instruction}
        </SignText>
      </Svg>
    </View>
  );
}
