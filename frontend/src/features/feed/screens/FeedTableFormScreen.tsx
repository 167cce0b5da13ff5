import {
  MAX_BANDS,
  feedTableSchema,
  type Band,
  type FeedTable,
  type FeedTableInput,
  type WeightRange,
} from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Notice, Text, useConfirm } from '@/components';
import { FormScreen, NumberField, Pair, TextField, useSchemaForm, type Draft } from '@/components/forms';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { useFarm, useOnline } from '@/store/hooks';
import { GapNotices } from '../components/GapNotices';
import { useFeedTables, useProducts, useSpeciesWithNoTable } from '../hooks/useFeed';
import { useDeleteFeedTableMutation, useSaveFeedTableMutation } from '../store/feedApi';

/** A new row starts where the last one ends. */
function rowAfter(last?: Draft<Band>): Draft<Band> {
  return { min_g: last ? last.max_g || null : 0, max_g: null, rate_pct: null, product: last?.product ?? '' };
}

function hasRange(row: Draft<Band>): row is Draft<Band> & WeightRange {
  return Number.isFinite(row.min_g) && Number.isFinite(row.max_g);
}

function BandFields({ n, onRemove }: { n: number; onRemove?(): void }): ReactElement {
  const { t } = useTranslation();
  const products = useProducts();
  const label = t('feed.tables.removeRow', { n: n + 1 });
  return (
    <Card
      title={t('feed.tables.row', { n: n + 1 })}
      action={onRemove && <IconButton icon="trash-outline" color="error" label={label} onPress={onRemove} />}
    >
      <Pair>
        <NumberField name={`rows.${n}.min_g`} label={t('feed.tables.from')} unit="g" meaning="measure" />
        <NumberField name={`rows.${n}.max_g`} label={t('feed.tables.to')} unit="g" meaning="measure" />
      </Pair>
      <NumberField
        name={`rows.${n}.rate_pct`}
        label={t('feed.tables.rate')}
        unit="%"
        hint={t('feed.tables.rateHint')}
        meaning="measure"
      />
      <TextField name={`rows.${n}.product`} label={t('feed.product')} autoCapitalize="words" suggestions={products} />
    </Card>
  );
}

export function FeedTableFormScreen({ route, navigation }: ScreenProps<'FeedTableForm'>): ReactElement {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const [tables, device, confirm, attempt] = [useFeedTables(), useDevice(), useConfirm(), useAttempt()];
  const table = tables.find(({ id }) => id === route.params?.tableId);
  const [lacking, isOnline] = [useSpeciesWithNoTable(), useOnline()];
  const [saveTable] = useSaveFeedTableMutation();
  const [deleteTable] = useDeleteFeedTableMutation();
  const form = useSchemaForm(feedTableSchema, table ?? { species: lacking[0] ?? '', rows: [rowAfter()] });
  const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const typedRows = useWatch({ control: form.control, name: 'rows' }) ?? [];

  const save = async (values: FeedTableInput): Promise<void> => {
    await saveTable({ ...values, id: table?.id, farm_id: farm.id }).unwrap();
    await device.sync();
    showToast(t('common.saved'));
  };

  const discard = async ({ id, species }: FeedTable): Promise<void> => {
    const title = t('feed.tables.deleteTitle', { species });
    if (!(await confirm({ title, body: t('feed.tables.deleteBody'), yes: t('common.delete'), danger: true }))) return;
    if (!(await attempt(() => deleteTable(id).unwrap()))) return;
    form.reset();
    await device.sync();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} save={save}>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" text={t('feed.tables.needsSignal')} />}
      <TextField name="species" label={t('feed.tables.species')} autoCapitalize="words" suggestions={lacking} />
      <Text variant="small" tone="muted">
        {t('feed.tables.bounds')}
      </Text>
      {rows.map(({ id }, n) => (
        <BandFields key={id} n={n} onRemove={rows.length > 1 ? () => remove(n) : undefined} />
      ))}
      <GapNotices bands={typedRows.filter(hasRange)} />
      {rows.length < MAX_BANDS && (
        <Button
          kind="outline"
          icon="add"
          label={t('feed.tables.addRow')}
          onPress={() => append(rowAfter(typedRows.at(-1)), { focusName: `rows.${rows.length}.max_g` })}
        />
      )}
      {table && (
        <Button
          kind="dangerOutline"
          icon="trash-outline"
          label={t('feed.tables.delete')}
          onPress={() => discard(table)}
        />
      )}
    </FormScreen>
  );
}
