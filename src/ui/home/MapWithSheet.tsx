import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/geography';
import { homeText } from '@/i18n/browse';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const COLLAPSED_SHEET_HEIGHT = 120;
const HANDLE_HEIGHT = 12;
/** The share of the height that the map has when the screen opens. */
const INITIAL_MAP_SHARE = 0.34;
const SNAP_POINTS = [COLLAPSED_SHEET_HEIGHT, `${100 - INITIAL_MAP_SHARE * 100}%`, '100%'];
const INITIAL_INDEX = 1;
const EXPANDED_INDEX = 2;

export interface MapLayout {
  size: Size;
  /** The middle part of the map that shows when the screen opens. */
  initialSize: Size;
  /** The height that is hidden above the visible part, and again under the sheet. */
  hiddenHeight: number;
}

interface MapWithSheetProps extends PropsWithChildren {
  renderMap: (layout: MapLayout) => ReactNode;
}

/** A map under a draggable sheet. The map slides so that its centre stays in the visible part. */
export function MapWithSheet({ renderMap, children }: MapWithSheetProps) {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [settledSheetTop, setSettledSheetTop] = useState<number | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const initialMapHeight = height * INITIAL_MAP_SHARE;
  const mapHeight = height - COLLAPSED_SHEET_HEIGHT + 2 * RADIUS.sheet;
  const sheetTop = useSharedValue(initialMapHeight);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, (sheetTop.value - mapHeight) / 2) }],
  }));

  return (
    <View style={styles.container} onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}>
      <Animated.View style={[{ height: mapHeight }, slideStyle]}>
        {renderMap({
          size: { width, height: mapHeight },
          initialSize: { width, height: initialMapHeight },
          hiddenHeight: (mapHeight - (settledSheetTop ?? initialMapHeight)) / 2,
        })}
      </Animated.View>
      <BottomSheet
        index={INITIAL_INDEX}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        onChange={(_index, position) => setSettledSheetTop(position)}
        handleComponent={SheetHandle}
        accessible={false}
        // Sideways drags belong to the genre shortcuts.
        activeOffsetY={[-SPACING.sm, SPACING.sm]}
        backgroundStyle={{ backgroundColor: colors.background, borderRadius: RADIUS.sheet }}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

/** A press does what a drag does, for people who cannot drag. */
function SheetHandle() {
  const { colors } = useTheme();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const toggleSheet = () =>
    snapToIndex(
      Math.round(animatedIndex.get()) === EXPANDED_INDEX ? INITIAL_INDEX : EXPANDED_INDEX,
    );
  return (
    <View style={styles.handle}>
      <PressableSurface
        aria-label={homeText.toggleList}
        onPress={toggleSheet}
        style={styles.target}
      >
        <View style={[styles.indicator, { backgroundColor: colors.borderStrong }]} />
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center' },
  target: { marginTop: SPACING.sm + 2 - TOUCH_TARGET / 2, alignItems: 'center' },
  indicator: { width: 36, height: 4, borderRadius: RADIUS.pill },
});
