import { useNavigation } from '@react-navigation/native';
import type { StackHeaderProps, StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderButton, IconButton, Text } from '@/components';
import { colors } from '@/constants/theme';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { useFarm } from '@/store/hooks';
import type { TabName } from './routes';

function Band({ className, children }: { className: string; children: ReactNode }): ReactElement {
  return (
    <View className="bg-deep" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={`w-full max-w-3xl flex-row items-center gap-2 self-center ${className}`}>{children}</View>
    </View>
  );
}

export function HomeHeader({ name }: { name: TabName }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { farm } = useFarm();
  return (
    <Band className="p-4">
      <View className="flex-1">
        <Text variant="title" tone="white" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {t(`screens.${name}`)}
        </Text>
        <Text variant="small" tone="white" numberOfLines={1}>
          {farm.name}
        </Text>
      </View>
      <NotificationBell />
      {name !== 'More' && (
        <HeaderButton
          icon="settings-outline"
          label={t('farms.settings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'More' })}
        />
      )}
    </Band>
  );
}

function InnerHeader({ options, navigation, back }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Band className={`min-h-[60px] py-2 pr-4 ${back ? 'pl-1' : 'pl-4'}`}>
      {back && <IconButton icon="arrow-back" color="white" label={t('common.back')} onPress={navigation.goBack} />}
      <Text variant="heading" tone="white" role="heading" numberOfLines={2} className="flex-1">
        {options.title}
      </Text>
      {options.headerRight?.({})}
    </Band>
  );
}

export const STACK_LOOK: StackNavigationOptions = {
  header: (props) => <InnerHeader {...props} />,
  headerMode: 'screen',
  cardStyle: { flex: 1, backgroundColor: colors.page },
};
