import { can } from '@aquafarm/domain';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { farmOpened } from '@/features/accounts/store/sessionSlice';
import { NotificationWatcher } from '@/features/notifications/components/NotificationWatcher';
import { useAppDispatch, useAppSelector, useProfile } from '@/store/hooks';
import { HomeTabs } from './HomeTabs';
import { FARM_LINKS } from './linking';
import { RestWhenHidden } from './RestWhenHidden';
import { ABILITY_FOR, type ScreenName, type StackParams } from './routes';
import { SCREENS } from './screens';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<StackParams>();

const START_OF_NEW_FARM = { routes: [{ name: 'Tabs' }, { name: 'Units' }] };

export function FarmNavigator(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  // Kept as it was at the start: the container mounts anew if its initial state is taken away.
  const [isNewFarm] = useState(useAppSelector((state) => state.session.isNewFarm));
  const names = (Object.keys(ABILITY_FOR) as ScreenName[]).filter((name) => can(profile, ABILITY_FOR[name]));
  return (
    <NavigationContainer
      linking={FARM_LINKS}
      initialState={isNewFarm ? START_OF_NEW_FARM : undefined}
      onReady={() => dispatch(farmOpened())}
    >
      <Stack.Navigator
        screenOptions={({ navigation }) => stackOptions(navigation.isFocused())}
        screenLayout={({ children }) => <RestWhenHidden>{children}</RestWhenHidden>}
      >
        <Stack.Screen name="Tabs" component={HomeTabs} options={{ headerShown: false }} />
        {names.map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name]} options={{ title: t(`screens.${name}`) }} />
        ))}
      </Stack.Navigator>
      <NotificationWatcher />
    </NavigationContainer>
  );
}
