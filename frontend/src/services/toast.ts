import Toast from 'react-native-toast-message';

export function showToast(text: string, tone: 'success' | 'info' | 'error' = 'success', onPress?: () => void): void {
  const open = (): void => {
    Toast.hide();
    onPress?.();
  };
  Toast.show({
    type: tone,
    text1: text,
    visibilityTime: tone === 'success' ? 2500 : 5000,
    props: { onPress: onPress && open },
  });
}
