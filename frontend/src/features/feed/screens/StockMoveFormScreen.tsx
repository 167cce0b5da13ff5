import { STOCK_MOVE_KINDS, fields, receivedKg, standingsOf, stockMoveSchema } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import { FormScreen, NumberField, PillField, ResultCard, TextField, useSchemaForm } from '@/components/forms';
import { useEntrySaver } from '@/hooks/useEntrySaver';
import { useFormat } from '@/hooks/useFormat';
import { useQueuedRecord } from '@/hooks/useQueuedRecord';
import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector, useFarm } from '@/store/hooks';
import { NoSuchLot } from '../components/NoSuchLot';

const WAYS = ['out', 'in'] as const;
const USUAL_REASONS = ['count', 'spoiled', 'expired', 'spilled'] as const;

// A number pad has no minus sign, so the way is chosen apart from the kg.
const formSchema = stockMoveSchema
  .pick(['kind', 'reason'])
  .shape({ kg: receivedKg.required(fields.REQUIRED), way: fields.choice(WAYS).required(fields.REQUIRED) });

export function StockMoveFormScreen({ route: { params } }: ScreenProps<'StockMoveForm'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const saveEntries = useEntrySaver();
  const { clientId, record } = useQueuedRecord('/stock-moves', params?.recordId);
  const start = record?.body;
  const { feed_lots } = useFarm();
  const records = useAppSelector(({ device }) => device.records);
  // The lot without this move, which the farm's copy counts once it is pending.
  const [lot] = useState(() => {
    const shown = feed_lots[start?.feed_lot_id ?? params?.feedLotId ?? ''];
    const isCounted = standingsOf(records).some(
      (standing) => standing.record === record && standing.status === 'pending',
    );
    return shown && start && isCounted ? { ...shown, kg_on_hand: shown.kg_on_hand - start.kg } : shown;
  });
  const form = useSchemaForm(formSchema, {
    kind: start?.kind ?? params?.kind ?? 'receipt',
    kg: start ? Math.abs(start.kg) : null,
    way: start && start.kg > 0 ? 'in' : 'out',
    reason: start?.reason ?? '',
  });
  const [kind, way, typedKg] = useWatch({ control: form.control, name: ['kind', 'way', 'kg'] });
  if (!lot) return <NoSuchLot />;

  const isAdjustment = kind === 'adjust';
  const signed = (kg: number): number => (isAdjustment && way === 'out' ? -kg : kg);
  const after = typedKg && typedKg > 0 ? lot.kg_on_hand + signed(typedKg) : -1;
  return (
    <FormScreen
      form={form}
      save={({ way: _way, kg, ...move }) =>
        saveEntries([
          { path: '/stock-moves', body: { ...move, client_id: clientId, feed_lot_id: lot.id, kg: signed(kg) } },
        ])
      }
      result={after >= 0 && <ResultCard text={t('feed.move.after', { kg: format.stock(after) })} />}
    >
      <View>
        <Text variant="heading">{lot.product}</Text>
        <Text variant="small" tone="muted">
          {t('feed.move.lot', { kg: format.stock(lot.kg_on_hand), day: format.day(lot.expiry) })}
        </Text>
      </View>
      <PillField
        name="kind"
        label={t('feed.move.kind')}
        options={STOCK_MOVE_KINDS.map((value) => ({ value, label: t(`feed.move.${value}`) }))}
      />
      {isAdjustment && (
        <PillField
          name="way"
          label={t('feed.move.way')}
          options={WAYS.map((value) => ({ value, label: t(`feed.move.${value}`) }))}
        />
      )}
      <NumberField name="kg" label={t('feed.move.amount')} unit="kg" meaning="measure" autoFocus />
      <TextField
        name="reason"
        label={t(isAdjustment ? 'common.reason' : 'common.note')}
        optional={!isAdjustment}
        suggestions={isAdjustment ? USUAL_REASONS.map((reason) => t(`feed.move.reasons.${reason}`)) : []}
      />
    </FormScreen>
  );
}
