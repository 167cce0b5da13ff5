import type { Provenance } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Notice } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { useFormat } from '@/hooks/useFormat';
import type { Navigation } from '@/navigation/routes';
import { useLineageWords } from '../useLineageWords';
import { Entry } from './Entry';
import { ShareBar } from './ShareBar';
import { UnitHistory } from './UnitHistory';

/** Where a harvest's fish came from, and what they were given. */
export function ProvenanceView({ recall }: { recall: Provenance }): ReactElement {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useLineageWords()];
  const navigation = useNavigation<Navigation>();
  const { harvest, origins, units, health } = recall;
  return (
    <>
      <Card title={t('lineage.recall.harvestOf', { day: format.dayOf(harvest.at) })}>
        <Fact label={t('common.batch')} value={`${harvest.code} · ${harvest.species}`} />
        <Fact
          label={t('lineage.recall.harvestedKg')}
          value={`${format.kg(harvest.total_kg)} · ${words.fish(harvest.count)}`}
        />
        <Fact label={t('lineage.recall.buyer')} value={harvest.buyer ?? t('lineage.recall.noBuyer')} />
      </Card>
      {harvest.hold_breach && <Notice tone="error" title={t('batches.breach.title')} />}
      <Card title={t('lineage.origins')}>
        {origins.map((origin) => (
          <ShareBar
            key={origin.batch_id}
            label={origin.hatchery}
            share_pct={origin.share_pct}
            details={[words.stocking(origin, origin.code)]}
          />
        ))}
      </Card>
      {health.length ? (
        <Card flush title={t('common.eventType.health')}>
          {health.map((record) => (
            <Entry
              key={record.id}
              icon={EVENT_ICONS[record.kind]}
              title={words.record(record)}
              lines={[`${record.code} · ${format.day(record.start)}`, words.release(record)]}
              onPress={() => navigation.push('Recall', { healthId: record.id })}
            />
          ))}
        </Card>
      ) : (
        <Notice tone="green" text={t('lineage.recall.noHealth')} />
      )}
      <UnitHistory spells={units} batchId={harvest.batch_id} />
    </>
  );
}
