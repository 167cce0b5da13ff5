import { emptiedLately, unitAt, type Batch, type BatchState, type Instant } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Notice, Text } from '@/components';
import { CardField, useField } from '@/components/forms';
import { UNIT_ICONS } from '@/constants/icons';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useEntryScope } from './entryScreen';
import { UnitField } from './UnitField';

interface BatchChoiceProps {
  batch?: Batch;
  unitId?: string | null;
  offered: Batch[];
  before: BatchState | null;
  at: Instant;
}

/** The batch as it stood at the entry's time. */
function BatchLine({ batch, before, at }: { batch: Batch; before: BatchState | null; at: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm } = useEntryScope();
  const unit = farm.units[before?.unit_id ?? unitAt(batch, at) ?? batch.state.unit_id];
  const standing = (): string[] => {
    const began = batch.state.start.at;
    if (at < began) return [t('entry.choice.began', { when: format.moment(began) })];
    if (before?.emptied_at) return [t('entry.choice.emptied', { when: format.moment(before.emptied_at) })];
    return before ? [t('common.fish', { count: before.count }), format.grams(before.avg_weight_g)] : [];
  };
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border border-line bg-white px-4 py-3">
      <IconTile name={UNIT_ICONS[unit?.type ?? 'pond']} />
      <View className="flex-1">
        <Text variant="strong">{[batch.code, unit?.name].filter(Boolean).join(' · ')}</Text>
        <Text variant="small" tone="muted">
          {[batch.state.species, ...standing()].join(' · ')}
        </Text>
      </View>
    </View>
  );
}

function NoBatch({ at }: { at: Instant }): ReactElement {
  const { t } = useTranslation();
  const [, error] = useField('batch_id');
  const isLongAgo = at < emptiedLately(useNow());
  return (
    <Notice
      tone={error ? 'error' : 'warning'}
      title={t('entry.choice.none')}
      text={t(isLongAgo ? 'entry.choice.longAgo' : 'entry.choice.noneHint')}
    />
  );
}

/** Shows the form's batch. Unless it is fixed, it offers those that were in the unit at the entry's time. */
export function BatchChoice({ batch, unitId, offered, before, at }: BatchChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { fixedId, params } = useEntryScope();
  const line = batch && <BatchLine batch={batch} before={before} at={at} />;
  if (fixedId) return <>{line}</>;
  const options = offered.map(({ id, code, state }) => ({ value: id, label: code, detail: state.species }));
  return (
    <>
      {(!params.unitId || offered.length !== 1) && <UnitField name="unit_id" label={t('common.unit')} at={at} />}
      {offered.length > 1 && <CardField name="batch_id" label={t('common.batch')} options={options} />}
      {offered.length === 1 && line}
      {unitId && !offered.length ? <NoBatch at={at} /> : null}
    </>
  );
}
