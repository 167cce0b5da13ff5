import {
  beganWithStocking,
  codeIn,
  growthInBook,
  type GrowthCurve,
  type GrowthMark,
  type GrowthPoint,
  type SharedBook,
} from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Loading, Screen, Text } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { WithBook } from '@/features/batches/components/WithBook';
import { NeedsSignal } from '@/features/sync/components/NeedsSignal';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useCan, useFarm } from '@/store/hooks';
import { useGrowthCurveQuery } from '../store/lineageApi';
import { useLineageWords } from '../useLineageWords';
import { useServerAnswer } from '../useServerAnswer';
import { Entry } from './Entry';
import { GrowthChart, markIcon } from './GrowthChart';
import { LongList } from './LongList';

function WeighingRow({ point }: { point: GrowthPoint }): ReactElement {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useLineageWords()];
  const { at, source, weight_g, count, adg_g_day, sgr_pct_day, inherited, code } = point;
  const how = [
    t(`lineage.growth.source.${source}`),
    count && words.fish(count),
    inherited && t('lineage.inBatch', { code }),
  ];
  const rates = { adg: format.number(adg_g_day, 2), sgr: format.number(sgr_pct_day, 2) };
  return (
    <Entry
      icon={source === 'stocking' || source === 'harvest' ? EVENT_ICONS[source] : EVENT_ICONS.sampling}
      tone={inherited ? 'neutral' : 'green'}
      title={format.grams(weight_g)}
      figure={format.dayOf(at)}
      lines={[how.filter(Boolean).join(' · '), adg_g_day !== null && t('lineage.growth.rates', rates)]}
    />
  );
}

function MarkRow({ mark, otherCode }: { mark: GrowthMark; otherCode?: string }): ReactElement {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useLineageWords()];
  const { kind, count, total_kg, unit_id, at } = mark;
  const details = { fish: words.fish(count ?? 0), kg: format.kg(total_kg), unit: words.unit(unit_id), code: otherCode };
  return (
    <View accessible className="flex-row items-center gap-3 border-t border-divider bg-page px-4 py-2">
      <View className="w-10 items-center">
        <Icon name={markIcon(mark)} size={16} color="muted" />
      </View>
      <Text variant="caption" tone="muted" className="flex-1">
        {t(`lineage.growth.mark.${kind}`, details)}
      </Text>
      <Text variant="caption" tone="muted">
        {format.dayOf(at)}
      </Text>
    </View>
  );
}

function useCurveOnDevice(): (book: SharedBook) => GrowthCurve {
  const [{ books }, tz] = [useFarm(), useZone()];
  return (book) => {
    const growth = growthInBook(book, tz);
    const others = growth.marks.flatMap(({ other_id }) => other_id ?? []);
    return { ...growth, codes: Object.fromEntries(others.map((id) => [id, codeIn(books, id, book.batch.id)])) };
  };
}

function Growth({ book }: { book: SharedBook }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { batch } = book;
  const query = useGrowthCurveQuery(batch.id);
  const { data, isOutOfReach } = useServerAnswer(query);
  const curveOnDevice = useCurveOnDevice();
  const canSample = useCan('manage_batches') && !batch.closed && batch.state.count > 0;
  // A stocked batch whose whole ledger is on the device has nothing more on the server.
  const isWhole = !book.opening && beganWithStocking(batch.state);
  if (!data && !isOutOfReach && !isWhole) return <Loading />;

  const curve = isWhole || !data ? curveOnDevice(book) : data;
  const entries = [...curve.marks, ...curve.weighings].sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).reverse();
  return (
    <>
      {isOutOfReach && !isWhole && <NeedsSignal text={t('lineage.growth.needsSignal')} query={query} />}
      <Card title={t('lineage.growth.title')}>
        <GrowthChart curve={curve} code={batch.code} />
        {curve.weighings.length < 2 && (
          <Text variant="small" tone="muted">
            {t('lineage.growth.oneWeighing')}
          </Text>
        )}
        {canSample && (
          <Button
            kind="outline"
            icon={EVENT_ICONS.sampling}
            label={t('lineage.growth.sample')}
            onPress={() => navigation.navigate('SamplingForm', { batchId: batch.id })}
          />
        )}
      </Card>
      <Card flush title={t('lineage.growth.weighings')}>
        <LongList items={entries}>
          {(entry, index) =>
            'kind' in entry ? (
              <MarkRow key={index} mark={entry} otherCode={curve.codes[entry.other_id ?? '']} />
            ) : (
              <WeighingRow key={index} point={entry} />
            )
          }
        </LongList>
      </Card>
    </>
  );
}

export function GrowthTab({ batchId }: { batchId: string }): ReactElement {
  return (
    <Screen>
      <WithBook batchId={batchId}>{(book) => <Growth book={book} />}</WithBook>
    </Screen>
  );
}
