import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components';
import { colors, fonts } from '@/constants/theme';
import { useProfile } from '@/store/hooks';
import { HomeHeader } from './headers';
import { RestWhenHidden } from './RestWhenHidden';
import type { TabName, TabParams } from './routes';
import { SCREENS } from './screens';
import { TABS } from './tabs';

const BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

/** On the web, a tab that was left stays in the page, where the keyboard could still reach it. */
function Scene({ name, children }: { name: TabName; children: ReactNode }): ReactElement {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>
      <RestWhenHidden>
        <HomeHeader name={name} />
        {children}
      </RestWhenHidden>
    </View>
  );
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { bottom } = useSafeAreaInsets();
  const names = (Object.keys(TABS) as TabName[]).filter((name) => TABS[name].isFor(profile));
  return (
    <Tab.Navigator
      screenLayout={({ route, children }) => <Scene name={route.name}>{children}</Scene>}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.deep,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2, borderTopColor: colors.line },
      }}
    >
      {names.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={SCREENS[name]}
          options={{
            title: t(`screens.${name}`),
            tabBarAccessibilityLabel: t(`screens.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? TABS[name].icon : `${TABS[name].icon}-outline`}
                size={24}
                color={focused ? 'green' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
