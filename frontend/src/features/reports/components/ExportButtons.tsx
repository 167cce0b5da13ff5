import { farmDay } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';
import { useEventWords } from '@/features/batches/hooks/useEventWords';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { useHandOver } from '@/hooks/useHandOver';
import { now } from '@/services/clock';
import { fileName, outlet } from '@/services/share';
import { useFarm } from '@/store/hooks';
import { toCsv } from '../export/csv';
import { eventTable } from '../export/eventTable';
import { indexTable } from '../export/indexTable';
import { printedReport } from '../export/printedReport';
import type { Table } from '../export/table';
import { FIGURE_NAMES, describePeriod, figuresOf } from '../figures';
import { explainRates, type Report } from '../report';
import { useLazyEventsInPeriodQuery } from '../store/reportApi';

const KINDS = ['csv', 'pdf'] as const;
type Kind = (typeof KINDS)[number];

export function ExportButtons({ report }: { report: Report }): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const copy = useFarm();
  const eventWords = useEventWords();
  const attempt = useAttempt();
  const handOver = useHandOver();
  const [readEvents] = useLazyEventsInPeriodQuery();
  const [busyWith, setBusyWith] = useState<Kind | null>(null);
  const [{ farm }, { batch, period }, wording] = [copy, report, { t, format }];

  const share = async (kind: Kind, events?: Table): Promise<void> => {
    const name = fileName(
      t('reports.fileName'),
      batch?.code ?? farm.name,
      period.from,
      period.to ?? farmDay(now(), farm.tz),
    );
    const indices = indexTable(report, farm, t);
    if (kind === 'csv')
      return outlet.shareFile(name, kind, toCsv(events ? [indices, events] : [indices], i18n.language));
    const page = {
      name,
      title: batch ? `${batch.code} · ${batch.species}` : farm.name,
      subtitle: `${batch ? farm.name : t('reports.wholeFarm')} · ${describePeriod(period, wording)}`,
      figures: figuresOf(report.totals, FIGURE_NAMES, wording),
      remark: explainRates(report, wording),
      table: events ?? indices,
      footer: t('reports.madeOn', { moment: format.moment(now()), zone: farm.tz }),
    };
    return outlet.sharePdf(name, printedReport(page, format));
  };

  const exportAs = async (kind: Kind): Promise<void> => {
    setBusyWith(kind);
    await attempt(async () => {
      const events = batch && (await readEvents({ id: batch.batch_id, period, tz: farm.tz }).unwrap());
      await handOver(() => share(kind, events && eventTable(events, copy, eventWords, wording)));
    });
    setBusyWith(null);
  };

  return (
    <View className="flex-row flex-wrap gap-3">
      {KINDS.map((kind) => (
        <Button
          key={kind}
          kind="outline"
          icon="share-outline"
          label={kind.toUpperCase()}
          spoken={t('reports.exportAs', { kind: kind.toUpperCase() })}
          busy={busyWith === kind}
          disabled={busyWith !== null}
          onPress={() => exportAs(kind)}
          className="grow basis-2/5"
        />
      ))}
    </View>
  );
}
