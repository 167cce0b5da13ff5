import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';

const GUTTER = 16;
const ROOM_FOR_ADD_BUTTON = 72;

/** The floating "+" of a screen. */
interface AddAction {
  label: string;
  onPress(): void;
}

/** The home bar's height, unless the tab bar has made room for it already. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

function useContentStyle(add?: AddAction): ViewStyle {
  return { padding: GUTTER, paddingBottom: GUTTER + useBottomInset() + (add ? ROOM_FOR_ADD_BUTTON : 0) };
}

function Frame({ add, children }: { add?: AddAction; children: ReactNode }): ReactElement {
  const bottom = GUTTER + useBottomInset();
  return (
    <View className="w-full max-w-3xl flex-1 self-center">
      {children}
      {add && (
        <View className="absolute right-4" style={{ bottom }}>
          <Pressable
            role="button"
            aria-label={add.label}
            onPress={() => add.onPress()}
            className="h-14 w-14 items-center justify-center rounded-full bg-deep shadow-md active:opacity-70"
          >
            <Icon name="add" size={30} color="white" />
          </Pressable>
        </View>
      )}
    </View>
  );
}

/** A scrolling column of cards. */
export function Screen({ add, children }: { add?: AddAction; children: ReactNode }): ReactElement {
  const style = useContentStyle(add);
  return (
    <Frame add={add}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={style}>
        <View className="gap-3">{children}</View>
      </ScrollView>
    </Frame>
  );
}

const Gap = (): ReactElement => <View className="h-3" />;

/** A screen that is one long list. Only the rows in view are drawn. */
export function ListScreen<Item>({
  add,
  header,
  ...list
}: FlashListProps<Item> & { add?: AddAction; header?: ReactNode }): ReactElement {
  const style = useContentStyle(add);
  return (
    <Frame add={add}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={style}
        ItemSeparatorComponent={Gap}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        {...list}
      />
    </Frame>
  );
}
