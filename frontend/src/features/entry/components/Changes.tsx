import { viewBatch, type Batch, type FarmCopy, type LedgerEvent } from '@aquafarm/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact, Notice, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { Preview } from '../preview';

function useHarvestList(): (harvests: LedgerEvent[], farm: FarmCopy) => string {
  const format = useFormat();
  return (harvests, { books }) =>
    harvests.map(({ batch_id, at }) => `${books[batch_id]?.batch.code} (${format.dayOf(at)})`).join(', ');
}

/** Says which recorded harvests the entries put inside a hold, if any. */
export function BreachNotice({ preview: { breaches, after } }: { preview: Preview }): ReactNode {
  const { t } = useTranslation();
  const list = useHarvestList();
  if (!breaches.length) return null;
  return (
    <Notice tone="error" text={t('entry.changes.breach', { count: breaches.length, list: list(breaches, after) })} />
  );
}

/** The harvests that were inside a hold, and no longer are. */
function clearedHarvests({ before, verdicts }: Preview): LedgerEvent[] {
  const wasBreach = ({ id, replaces, batch_id }: LedgerEvent): boolean =>
    before.books[batch_id]?.lines.some((line) => line.hold_breach && [id, replaces].includes(line.id)) ?? false;
  return verdicts
    .flatMap(({ add, restated }) => (add ? [add, ...restated] : restated))
    .filter((event) => event.type === 'harvest' && !event.hold_breach && wasBreach(event));
}

/** A batch's figures as they are shown, by label. */
function useFacts(): (batch: Batch, farm: FarmCopy) => Record<string, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useNow();
  return (batch, { farm, units }) => {
    const { hold, totals, ...view } = viewBatch(batch, time, farm.tz);
    const heldUntil = hold?.allowed_on ? format.day(hold.allowed_on) : t('entry.changes.noEnd');
    return {
      [t('entry.changes.code')]: view.code,
      [t('entry.stocking.species')]: view.species,
      [t('entry.changes.stockedOn')]: format.day(view.stocked_at),
      [t('entry.changes.count')]: format.number(view.count_current),
      [t('entry.averageWeight')]: format.grams(view.avg_weight_g),
      [t('entry.changes.biomass')]: format.kg(view.biomass_kg),
      [t('common.unit')]: units[view.unit_id]?.name ?? '',
      [t('entry.changes.hold')]: hold ? heldUntil : t('entry.changes.noHold'),
      [t('entry.changes.dead')]: format.number(totals.dead),
      [t('entry.changes.harvested')]: format.kg(totals.harvested_kg),
      [t('entry.changes.difference')]: format.number(totals.count_difference),
      [t('entry.changes.feed')]: format.kg(batch.tallies.feed_g / 1000),
    };
  };
}

/** Before → after, for each batch that the entries change. */
export function Changes({ preview }: { preview: Preview }): ReactElement {
  const { t } = useTranslation();
  const factsOf = useFacts();
  const list = useHarvestList();
  const { before, after, verdicts, missing } = preview;
  const ids = new Set(verdicts.flatMap(({ rewrites }) => rewrites.map(({ batch }) => batch.id)));
  const batches = [...ids].flatMap((id) => {
    const [was, is] = [before.books[id]?.batch, after.books[id]?.batch as Batch];
    const fish = t('common.fish', { count: is.state.count });
    const fate = is.removed ? t('entry.changes.removed') : was ? undefined : t('entry.changes.started', { fish });
    const old = was && !fate ? factsOf(was, before) : undefined;
    const rows = old ? Object.entries(factsOf(is, after)).filter(([label, value]) => old[label] !== value) : [];
    return fate || rows.length ? [{ id, code: (was ?? is).code, fate, rows, old }] : [];
  });
  const cleared = clearedHarvests(preview);
  return (
    <Card title={t('entry.changes.title')}>
      {batches.map(({ id, code, fate, rows, old }) => (
        <View key={id} className="gap-1">
          <Text variant="strong">{code}</Text>
          {fate && <Text variant="small">{fate}</Text>}
          {rows.map(([label, value]) => (
            <Fact key={label} label={label} value={`${old?.[label]} → ${value}`} />
          ))}
        </View>
      ))}
      {!batches.length && <Text variant="small">{t('entry.changes.none')}</Text>}
      {cleared.length > 0 && (
        <Notice tone="green" text={t('entry.changes.cleared', { count: cleared.length, list: list(cleared, after) })} />
      )}
      {missing.length > 0 && <Notice text={t('entry.changes.partial')} />}
    </Card>
  );
}
