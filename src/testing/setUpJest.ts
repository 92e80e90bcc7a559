import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  // The mock lacks this hook. Without a scroll component, FlashList uses its own.
  useBottomSheetScrollableCreator: () => undefined,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// Its timer would fire outside act whenever a test runs slowly, so placeholders show at once.
jest.mock('@/hooks/useHasElapsed', () => ({ useHasElapsed: () => true }));

// Jest has no layout, so FlashList is told that it fills a phone and that rows are 80 points high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});

// FlashList sets its state in an animation frame, outside act; here the frame runs at once.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
  useUnmountAwareAnimationFrame: () => ({
    requestAnimationFrame: (callback: FrameRequestCallback) => callback(Date.now()),
  }),
}));
