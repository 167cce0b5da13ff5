import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FarmGate } from '@/features/accounts/components/FarmGate';
import { SignInScreen } from '@/features/accounts/screens/SignInScreen';
import { FirstFarmScreen } from '@/features/farms/screens/NewFarmScreen';
import { DeviceProvider } from '@/features/sync/components/DeviceProvider';
import { useAppSelector } from '@/store/hooks';
import { FarmNavigator } from './FarmNavigator';
import { STACK_LOOK } from './headers';

const Stack = createStackNavigator();

/** A screen outside any farm. Its address names no screen of a farm, so the farm that opens next starts at its home. */
function LoneScreen({
  path,
  title,
  component,
}: {
  path: string;
  title: string;
  component: ComponentType;
}): ReactElement {
  return (
    <NavigationContainer linking={{ prefixes: [], config: { path: 'app', screens: { Lone: path } } }}>
      <Stack.Navigator screenOptions={STACK_LOOK}>
        <Stack.Screen name="Lone" component={component} options={{ title }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Root(): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector((state) => state.session.account?.user.id);
  const farmId = useAppSelector((state) => state.session.farmId);
  if (!userId) return <LoneScreen key="out" path="sign-in" title={t('common.appName')} component={SignInScreen} />;
  if (!farmId)
    return <LoneScreen key="in" path="first-farm" title={t('screens.NewFarm')} component={FirstFarmScreen} />;
  return (
    <DeviceProvider key={`${userId} ${farmId}`} userId={userId} farmId={farmId}>
      <FarmGate>
        <FarmNavigator />
      </FarmGate>
    </DeviceProvider>
  );
}
