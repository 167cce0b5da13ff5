import type { FeedTable } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow, Card, Empty, IconButton, Notice, Screen } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useCan } from '@/store/hooks';
import { GapNotices } from '../components/GapNotices';
import { TableRow } from '../components/TableRow';
import { useFeedTables, useSpeciesWithNoTable } from '../hooks/useFeed';

function TableCard({ table: { species, rows }, onEdit }: { table: FeedTable; onEdit?(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('feed.tables.edit', { species });
  return (
    <Card title={species} action={onEdit && <IconButton icon="create-outline" label={label} onPress={onEdit} />}>
      <View>
        <TableRow isHead cells={[t('feed.tables.weight'), t('feed.product'), t('feed.tables.rate')]} />
        {rows.map(({ min_g, max_g, product, rate_pct }) => (
          <TableRow
            key={min_g}
            cells={[`${format.number(min_g, 3)}–${format.grams(max_g)}`, product, format.percent(rate_pct, 2)]}
          />
        ))}
      </View>
      <GapNotices bands={rows} />
    </Card>
  );
}

export function DietsScreen({ navigation }: ScreenProps<'Diets'>): ReactElement {
  const { t } = useTranslation();
  const [tables, canEdit] = [useFeedTables(), useCan('administer')];
  const lacking = useSpeciesWithNoTable();
  const open = (tableId?: string): void => navigation.navigate('FeedTableForm', { tableId });
  const add = canEdit ? { label: t('feed.tables.add'), onPress: () => open() } : undefined;

  if (!tables.length) {
    const hint = t(canEdit ? 'feed.tables.noneHint' : 'feed.tables.noneAsk');
    return (
      <Screen>
        <Empty icon="restaurant-outline" title={t('feed.tables.none')} hint={hint} action={add} />
      </Screen>
    );
  }
  return (
    <Screen add={add}>
      <Card flush>
        <ActionRow
          first
          icon="trending-up-outline"
          label={t('screens.Projection')}
          detail={t('feed.projection.hint')}
          onPress={() => navigation.navigate('Projection')}
        />
      </Card>
      {lacking.length > 0 && <Notice tone="warning" text={t('feed.tables.lacking', { species: lacking.join(', ') })} />}
      {tables.map((table) => (
        <TableCard key={table.id} table={table} onEdit={canEdit ? () => open(table.id) : undefined} />
      ))}
    </Screen>
  );
}
