import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

function toastIn(tone: Tone): ToastConfig[string] {
  return function ToastBody({ text1, isVisible, props }: ToastConfigParams<{ onPress?(): void }>): ReactElement | null {
    if (!isVisible) return null;
    const box = `mx-14 min-h-11 max-w-xl flex-row items-center gap-2 rounded-lg border-l-4 bg-white px-3 py-2 shadow-md ${TONES[tone].edge}`;
    const body = (
      <>
        <Icon name={TONES[tone].symbol} color={TONES[tone].icon} />
        <Text role="status" variant="label" className="shrink">
          {text1}
        </Text>
      </>
    );
    // A toast that leads nowhere lets taps through to the header under it.
    return props.onPress ? (
      <Pressable role="button" aria-label={text1} onPress={props.onPress} className={box}>
        {body}
      </Pressable>
    ) : (
      <View pointerEvents="none" className={box}>
        {body}
      </View>
    );
  };
}

const CONFIG: ToastConfig = { success: toastIn('green'), info: toastIn('info'), error: toastIn('error') };

export function Toasts(): ReactElement {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
