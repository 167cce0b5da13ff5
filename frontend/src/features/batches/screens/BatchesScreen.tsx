import { BATCH_STATUSES, fields, isStocked } from '@aquafarm/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Empty, IconButton, ListScreen, Loading, Notice, Pills, type WayOut } from '@/components';
import { Input } from '@/components/forms';
import { EVENT_ICONS } from '@/constants/icons';
import { useBatches, useUnits } from '@/hooks/useFarmLists';
import type { ScreenProps } from '@/navigation/routes';
import { useCan } from '@/store/hooks';
import { BatchCard } from '../components/list/BatchCard';
import { useBatchList, type BatchFilter } from '../hooks/useBatchList';
import { useUnsent } from '../hooks/useUnsent';

const STATUSES = [...BATCH_STATUSES, 'all'] as const;

export function BatchesScreen({ navigation }: ScreenProps<'Batches'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<BatchFilter>({ status: 'active', search: '' });
  const { batches, hiddenBreaches, species, older, loadMore, retry } = useBatchList(filter);
  const unsentOf = useUnsent();
  const hasUnits = useUnits().length > 0;
  const hasFish = useBatches().some(isStocked);
  const canStock = useCan('manage_batches') && hasUnits;
  const { status, search } = filter;
  const change = (changed: Partial<BatchFilter>): void => setFilter({ ...filter, ...changed });
  const stock: WayOut = { label: t('batches.list.stock'), onPress: () => navigation.navigate('StockingForm') };

  const header = (
    <>
      <Input
        label={t('batches.list.search')}
        placeholder={t('batches.list.searchHint')}
        icon="search"
        value={search}
        maxLength={fields.MAX_NAME}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(text) => change({ search: text })}
        accessory={
          search ? (
            <IconButton icon="close" color="muted" label={t('common.clear')} onPress={() => change({ search: '' })} />
          ) : null
        }
      />
      <Pills
        label={t('batches.figure.status')}
        options={STATUSES.map((value) => ({ value, label: t(`batches.list.status.${value}`) }))}
        value={status ?? 'all'}
        onChange={(value) => change({ status: value === 'all' ? undefined : value })}
      />
      {(species.length > 1 || filter.species !== undefined) && (
        <Pills
          label={t('batches.figure.species')}
          options={['', ...species].map((value) => ({ value, label: value || t('batches.list.allSpecies') }))}
          value={filter.species ?? ''}
          onChange={(value) => change({ species: value || undefined })}
        />
      )}
      {hiddenBreaches.map(({ id, code }) => (
        <Notice
          key={id}
          tone="error"
          title={t('batches.breach.ofBatch', { code })}
          action={{
            label: t('events.event.openBatch', { code }),
            onPress: () => navigation.navigate('BatchDetail', { batchId: id }),
          }}
        />
      ))}
      {hasFish && status === 'active' && !search && (
        <Button
          kind="outline"
          icon={EVENT_ICONS.mortality}
          label={t('screens.MortalityRound')}
          onPress={() => navigation.navigate('MortalityRound')}
        />
      )}
    </>
  );

  const nothingToShow = (): ReactNode => {
    if (search.trim() || filter.species) {
      const wayOut = status
        ? { label: t('batches.list.searchAll'), onPress: () => change({ status: undefined }) }
        : { label: t('batches.list.clearFilters'), onPress: () => setFilter({ search: '' }) };
      return older === 'loading' ? null : <Empty icon="search" title={t('batches.list.noMatch')} action={wayOut} />;
    }
    if (status === 'harvested' || status === 'closed') {
      const words = { title: t(`batches.list.none.${status}`), hint: t(`batches.list.noneHint.${status}`) };
      return older === 'complete' ? <Empty icon="file-tray-outline" {...words} /> : null;
    }
    if (!hasUnits) {
      const toUnits = { label: t('batches.list.toUnits'), onPress: () => navigation.navigate('Units') };
      return <Empty icon="water-outline" title={t('farms.noUnits')} hint={t('batches.list.noUnit')} action={toUnits} />;
    }
    const hint = t(canStock ? 'batches.list.noneHint.active' : 'batches.list.askToStock');
    const action = canStock ? stock : undefined;
    return <Empty icon="fish-outline" title={t('batches.list.none.active')} hint={hint} action={action} />;
  };

  // The phone has every batch with fish, so the active list does not speak of the server.
  const footer =
    status === 'active' && !search && older !== 'more' ? null : (
      <View className="pt-3">
        {older === 'loading' && <Loading />}
        {older === 'more' && <Button kind="plain" label={t('batches.list.more')} onPress={loadMore} />}
        {older === 'failed' && (
          <Notice
            icon="cloud-offline-outline"
            text={t('batches.list.onlyRecent')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </View>
    );

  return (
    <ListScreen
      data={batches}
      keyExtractor={(batch) => batch.id}
      renderItem={({ item }) => <BatchCard batch={item} unsent={unsentOf(item.id)} />}
      header={header}
      add={canStock && batches.length > 0 ? stock : undefined}
      ListEmptyComponent={<>{nothingToShow()}</>}
      ListFooterComponent={footer}
      onEndReached={loadMore}
    />
  );
}
