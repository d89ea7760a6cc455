/** react-native-safe-area-context measures the frame only when its inset element ends a transition. */
export function updateSafeAreaOnResize(): void {
  addEventListener('resize', () => {
    const insetElement = document.querySelector('body > div[style*="safe-area-inset"]');
    insetElement?.dispatchEvent(new Event('webkitTransitionEnd'));
  });
}
