import { feedLotSchema, receivedKg, type FeedLotInput } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { DayField, FormScreen, NumberField, Pair, TextField, useSchemaForm } from '@/components/forms';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useEntrySaver } from '@/hooks/useEntrySaver';
import { useTitle } from '@/hooks/useTitle';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { showToast } from '@/services/toast';
import { useFarm, useOnline } from '@/store/hooks';
import { useProducts } from '../hooks/useFeed';
import { useSaveLotMutation } from '../store/feedApi';

const formSchema = feedLotSchema.shape({ kg: receivedKg });
const BLANK = { product: '', pellet_mm: null, cost_per_kg: null, expiry: null };

export function FeedLotFormScreen({ route }: ScreenProps<'FeedLotForm'>): ReactElement {
  const { t } = useTranslation();
  const { farm, feed_lots } = useFarm();
  const lot = feed_lots[route.params?.feedLotId ?? ''];
  const [device, saveEntries, products, isOnline] = [useDevice(), useEntrySaver(), useProducts(), useOnline()];
  const [saveLot] = useSaveLotMutation();
  const [ids] = useState(() => ({ lot: newId(), receipt: newId() }));
  const form = useSchemaForm(formSchema, { ...(lot ?? BLANK), kg: null });
  useTitle(lot && t('feed.stock.edit'));

  const save = async ({ kg, ...values }: FeedLotInput & { kg?: number }): Promise<unknown> => {
    const { id } = await saveLot({ ...values, id: lot?.id, client_id: ids.lot, farm_id: farm.id }).unwrap();
    await device.sync();
    if (!kg) return showToast(t('common.saved'));
    return saveEntries([
      { path: '/stock-moves', body: { client_id: ids.receipt, feed_lot_id: id, kind: 'receipt', kg } },
    ]);
  };

  return (
    <FormScreen form={form} save={save}>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" text={t('feed.stock.needsSignal')} />}
      <TextField name="product" label={t('feed.product')} autoCapitalize="words" suggestions={products} />
      {!lot && <NumberField name="kg" label={t('feed.stock.received')} unit="kg" meaning="measure" optional />}
      <Pair>
        <NumberField name="pellet_mm" label={t('feed.stock.pelletSize')} unit="mm" meaning="measure" />
        <NumberField name="cost_per_kg" label={t('feed.stock.price')} meaning="measure" />
      </Pair>
      <DayField name="expiry" label={t('feed.stock.expiry')} future="mostly" />
      {lot && <Notice text={t('feed.stock.priceHint')} />}
    </FormScreen>
  );
}
