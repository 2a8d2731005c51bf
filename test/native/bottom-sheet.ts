import { useSharedValue } from "react-native-reanimated";

// Jest lays nothing out, and a sheet neither settles nor closes until it knows these sizes.
export function useAnimatedLayout() {
  return useSharedValue({
    window: { width: 390, height: 844 },
    rawContainerHeight: 844,
    containerHeight: 844,
    containerOffset: { top: 0, right: 0, bottom: 0, left: 0 },
    handleHeight: 24,
    footerHeight: 0,
    contentHeight: 400,
  });
}
