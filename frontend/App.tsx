import './global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '@/components/Confirm';
import { Toasts } from '@/components/Toasts';
import { Root } from '@/navigation/Root';
import { openStore, type AppStore } from '@/store';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export default function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [store, setStore] = useState<AppStore>();
  useEffect(() => void openStore().then(setStore), []);
  if (!store || !(hasFonts || fontError)) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar style="light" />
          <ConfirmProvider>
            <Root />
          </ConfirmProvider>
          <Toasts />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
