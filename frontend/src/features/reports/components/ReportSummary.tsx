import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Empty, Figures, Heading, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { FIGURE_NAMES, describePeriod, figuresOf } from '../figures';
import { explainRates, type Report } from '../report';
import { ExportButtons } from './ExportButtons';

export function ReportSummary({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  if (report.rows.length === 0) {
    return <Empty icon="document-text-outline" title={t('reports.noFish')} hint={t('reports.noFishHint')} />;
  }
  return (
    <>
      <Card title={describePeriod(report.period, wording)}>
        <Figures figures={figuresOf(report.totals, FIGURE_NAMES, wording)} />
        <Text variant="small" tone="muted">
          {explainRates(report, wording)}
        </Text>
        <ExportButtons report={report} />
      </Card>
      {!report.batch && <Heading className="mt-2">{t('reports.byBatch')}</Heading>}
    </>
  );
}
