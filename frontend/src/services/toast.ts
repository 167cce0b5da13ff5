import Toast from 'react-native-toast-message';

export function showToast(text: string, tone: 'success' | 'info' | 'error' = 'success', onPress?: () => void): void {
  Toast.show({ type: tone, text1: text, onPress: onPress ?? Toast.hide });
}
