import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, Text } from '@/components';
import type { BatchTab } from '@/navigation/routes';

const ICONS = {
  summary: 'reader',
  timeline: 'time',
  growth: 'trending-up',
  health: 'medkit',
  traceability: 'git-network',
} as const satisfies Record<BatchTab, string>;

export const BATCH_TABS = Object.keys(ICONS) as BatchTab[];

/** They share the width, and scroll only under large text. */
export function BatchTabs({ chosen, onChoose }: { chosen: BatchTab; onChoose(tab: BatchTab): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-b border-line bg-white">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="w-full max-w-3xl self-center"
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row">
          {BATCH_TABS.map((tab) => (
            <Pressable
              key={tab}
              role="tab"
              aria-label={t(`batches.tab.${tab}`)}
              aria-selected={tab === chosen}
              onPress={() => onChoose(tab)}
              className={`min-h-14 min-w-14 grow items-center justify-center gap-0.5 border-b-2 px-1 pt-1 active:bg-tint ${tab === chosen ? 'border-green' : 'border-white'}`}
            >
              <Icon
                name={tab === chosen ? ICONS[tab] : `${ICONS[tab]}-outline`}
                color={tab === chosen ? 'green' : 'muted'}
              />
              <Text variant="tag" tone={tab === chosen ? 'green' : 'muted'}>
                {t(`batches.tab.${tab}`)}
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
