import { farmDay, shiftDay, type Day, type Period } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '@/components';
import { DayPicker, Field, Pair } from '@/components/forms';
import { useZone } from '@/hooks/useFormat';
import { now } from '@/services/clock';

const SPANS = {
  all: () => ({}),
  days30: (today) => ({ from: shiftDay(today, -29), to: today }),
  year: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
  custom: (_today, shown) => shown,
} satisfies Record<string, (today: Day, shown: Period) => Period>;

type Span = keyof typeof SPANS;

export function PeriodPicker({ period, onChange }: { period: Period; onChange(period: Period): void }): ReactElement {
  const { t } = useTranslation();
  const tz = useZone();
  const [span, setSpan] = useState<Span>('all');
  const choose = (chosen: Span): void => {
    setSpan(chosen);
    onChange(SPANS[chosen](farmDay(now(), tz), period));
  };
  const setEnd = (end: keyof Period, day: Day | undefined): void => {
    const { from, to }: Period = { ...period, [end]: day };
    // One end pushes the other along, so the period never runs backwards.
    onChange(from && to && to < from ? { from: day, to: day } : { from, to });
  };
  return (
    <>
      <Pills
        label={t('reports.period')}
        options={(Object.keys(SPANS) as Span[]).map((value) => ({ value, label: t(`reports.span.${value}`) }))}
        value={span}
        onChange={choose}
      />
      {span === 'custom' && (
        <Pair>
          {(['from', 'to'] as const).map((end) => (
            <Field key={end} label={t(`reports.${end}`)}>
              <DayPicker
                clearable
                label={t(`reports.${end}`)}
                value={period[end]}
                onChange={(day) => setEnd(end, day ?? undefined)}
              />
            </Field>
          ))}
        </Pair>
      )}
    </>
  );
}
