import type { Reach, RecallSubject } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Empty, Fact, Figures, Notice, Text } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { HoldBadge } from '@/features/batches/components/holds';
import { BreachBadge } from '@/features/batches/components/marks';
import { useFormat } from '@/hooks/useFormat';
import type { Navigation } from '@/navigation/routes';
import { useLineageWords } from '../useLineageWords';
import { Entry } from './Entry';
import { LongList } from './LongList';
import { ReachExport } from './ReachExport';

function useSubjectWords(subject: RecallSubject): { title: string; text: string } {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useLineageWords()];
  switch (subject.kind) {
    case 'batch':
      return { title: `${subject.code} · ${subject.species}`, text: t('lineage.recall.ofBatch') };
    case 'health': {
      const { code, record } = subject;
      return {
        title: words.record(record),
        text: t('lineage.recall.ofHealth', { code, day: format.day(record.start) }),
      };
    }
    case 'feed_lot':
      return { title: subject.product, text: t('lineage.recall.ofFeedLot', { day: format.day(subject.expiry) }) };
  }
}

function Harvests({ harvests }: Pick<Reach, 'harvests'>): ReactElement {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useLineageWords()];
  const navigation = useNavigation<Navigation>();
  return (
    <Card flush title={t('lineage.recall.harvests')}>
      <LongList items={harvests}>
        {({ event_id, code, at, count, total_kg, buyer, hold_breach }) => (
          <Entry
            key={event_id}
            icon={EVENT_ICONS.harvest}
            tone={hold_breach ? 'error' : 'green'}
            title={format.dayOf(at)}
            figure={format.kg(total_kg)}
            lines={[buyer ?? t('lineage.recall.noBuyer'), `${code} · ${words.fish(count)}`]}
            badge={hold_breach && <BreachBadge />}
            onPress={() => navigation.push('Recall', { harvestId: event_id })}
          />
        )}
      </LongList>
    </Card>
  );
}

function Batches({ batches }: Pick<Reach, 'batches'>): ReactElement {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useLineageWords()];
  const navigation = useNavigation<Navigation>();
  return (
    <Card flush title={t('lineage.recall.batches')}>
      <LongList items={batches}>
        {(batch) => {
          const { id, code, count_current, biomass_kg, hold, reached_at, via_code } = batch;
          const day = format.dayOf(reached_at);
          return (
            <Entry
              key={id}
              icon={EVENT_ICONS.stocking}
              tone={count_current ? 'green' : 'neutral'}
              title={code}
              figure={count_current ? format.kg(biomass_kg) : undefined}
              lines={[
                words.whereabouts(batch),
                via_code ? t('lineage.recall.via', { day, code: via_code }) : t('lineage.since', { day }),
              ]}
              badge={hold && count_current > 0 && <HoldBadge hold={hold} />}
              onPress={() => navigation.navigate('BatchDetail', { batchId: id })}
            />
          );
        }}
      </LongList>
    </Card>
  );
}

/** Where fish went: who has bought them, and which are still in the water. */
export function ReachView({ recall }: { recall: Reach & { subject: RecallSubject } }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { subject, batches, harvests, buyers, totals } = recall;
  const { title, text } = useSubjectWords(subject);
  const breaches = harvests.filter((harvest) => harvest.hold_breach).length;
  if (!batches.length) return <Empty icon={EVENT_ICONS.feeding} title={title} hint={t('lineage.recall.neverFed')} />;

  const figures = [
    { value: format.kg(totals.harvested_kg), label: t('lineage.recall.harvestedKg') },
    { value: format.number(totals.on_farm), label: t('lineage.recall.onFarm') },
    { value: format.number(harvests.length), label: t('lineage.recall.harvests') },
    { value: format.number(batches.length), label: t('lineage.recall.batches') },
  ];
  return (
    <>
      <Card title={title}>
        <Text variant="small" tone="muted">
          {text}
        </Text>
        <Figures figures={figures} />
        <ReachExport reach={recall} title={title} />
      </Card>
      {breaches > 0 && <Notice tone="error" title={t('lineage.recall.breaches', { count: breaches })} />}
      {harvests.length ? (
        <>
          <Card title={t('lineage.recall.buyers')}>
            {buyers.map(({ buyer, total_kg }) => (
              <Fact key={buyer} label={buyer ?? t('lineage.recall.noBuyer')} value={format.kg(total_kg)} />
            ))}
          </Card>
          <Harvests harvests={harvests} />
        </>
      ) : (
        <Notice tone="green" text={t('lineage.recall.noHarvests')} />
      )}
      <Batches batches={batches} />
    </>
  );
}
