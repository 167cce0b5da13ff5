import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components';

/** One of several like parts of a form: a scoop, or a grade. */
export function RowGroup({
  title,
  onRemove,
  children,
}: {
  title: string;
  onRemove?(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={title} className="rounded-2xl border border-line bg-white pb-3">
      <View className="min-h-11 flex-row items-center pl-3">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        {onRemove && <IconButton icon="close" color="muted" label={t('entry.remove', { title })} onPress={onRemove} />}
      </View>
      <View className="gap-3 px-3">{children}</View>
    </View>
  );
}
