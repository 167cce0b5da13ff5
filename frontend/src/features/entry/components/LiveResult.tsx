import { biomassOf, receiverOf, stateBefore, type BatchState, type LedgerEvent, type Place } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { ResultCard } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import type { Preview } from '../preview';
import { BreachNotice } from './Changes';

/** More lines would leave no room for the fields over a keyboard. */
const MOST_RECEIVERS = 2;

export interface ResultWords {
  /** Stands in place of the batch's figures. */
  headline?: string;
  /** What the form itself worked out. */
  remark?: string;
}

/** The lines that say how the batch, and those that it sends fish to, stand after the entries. */
function useFigureLines({ after, verdicts }: Preview): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const added = verdicts.flatMap((verdict) => verdict.add ?? []);
  const [first, last] = [added[0], added.at(-1)] as [LedgerEvent, LedgerEvent];
  const stateAt = (id: string, place: Place): BatchState | null =>
    after.books[id] ? stateBefore(after.books[id], place, after.farm.tz) : null;
  const behind = { at: last.at, seq: last.seq + 1 };
  const stock = (state: BatchState): string =>
    `${t('common.fish', { count: state.count })}, ${format.kg(biomassOf(state))}`;
  const whereabouts = (id: string): string[] => {
    const state = stateAt(id, behind);
    const names = { code: after.books[id]?.batch.code, unit: after.units[state?.unit_id ?? '']?.name };
    return state ? [t('entry.result.inUnit', { ...names, stock: stock(state) })] : [];
  };

  const receivers = [...new Set(added.flatMap((event) => receiverOf(event) ?? []))];
  if (first.type === 'stocking' && receivers.length) return receivers.flatMap(whereabouts);
  const [was, is] = [stateAt(first.batch_id, first), stateAt(first.batch_id, behind)];
  const today = after.books[first.batch_id]?.batch.state;
  if (!is || !today) return [];
  const gap = is.totals.count_difference - (was?.totals.count_difference ?? 0);
  const lines = [t('entry.result.after', { stock: stock(is) })];
  if (was?.unit_id !== is.unit_id) {
    lines.push(
      t('entry.result.place', { code: after.books[first.batch_id]?.batch.code, unit: after.units[is.unit_id]?.name }),
    );
  }
  if (gap) lines.push(t(gap < 0 ? 'entry.result.fewer' : 'entry.result.more', { count: Math.abs(gap) }));
  if (receivers.length <= MOST_RECEIVERS) lines.push(...receivers.flatMap(whereabouts));
  else {
    const moved = is.totals.moved_out - (was?.totals.moved_out ?? 0);
    lines.push(t('entry.result.spread', { fish: t('common.fish', { count: moved }), batches: receivers.length }));
  }
  if (stock(today) !== stock(is)) lines.push(t('entry.result.today', { stock: stock(today) }));
  return lines;
}

function Figures({ preview, remark }: { preview: Preview; remark?: string }): ReactElement {
  const [text, ...details] = useFigureLines(preview);
  return <ResultCard text={text} detail={[remark, ...details].filter(Boolean).join('\n')} />;
}

/** What the form's entries come to, as they are typed. */
export function LiveResult({ preview, headline, remark }: ResultWords & { preview: Preview }): ReactElement {
  const { t } = useTranslation();
  if (preview.isUnknown) return <Notice title={headline ?? remark} text={t('entry.onlyServer')} />;
  // A queued record can reach the server while its form is open.
  if (!preview.verdicts.length) return <Notice text={t('entry.alreadySent')} />;
  return (
    <>
      {headline ? <ResultCard text={headline} detail={remark} /> : <Figures preview={preview} remark={remark} />}
      <BreachNotice preview={preview} />
    </>
  );
}
