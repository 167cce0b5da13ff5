import {
  placeAfter,
  slipsOf,
  toLedgerEvent,
  type EventInput,
  type FarmCopy,
  type LedgerEvent,
  type Slip,
} from '@aquafarm/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import type { EventEntry } from '../entries';
import type { Preview } from '../preview';

/** The event as the preview placed it, or behind all others of its instant if it could not be judged. */
function placed(body: EventInput, { verdicts }: Preview): LedgerEvent {
  const judged = verdicts.find(({ add }) => add?.id === body.client_id)?.add;
  return judged ?? toLedgerEvent(body, { user_id: '', now: body.at, seq: placeAfter(body.at).seq });
}

function useSlipText(): (slip: Slip, event: LedgerEvent, farm: FarmCopy) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (slip, event, { books }) => {
    const code = books[event.batch_id]?.batch.code;
    switch (slip.kind) {
      case 'weight_fell':
      case 'weight_leapt': {
        const [weight, last] = [format.grams(slip.weight_g), format.grams(slip.last_g)];
        return t(`entry.slip.${slip.kind}`, { weight, last, day: format.dayOf(slip.weighed_at) });
      }
      case 'many_deaths':
        return t('entry.slip.many_deaths', { count: slip.count, share: format.percent(slip.share_pct), code });
      case 'repeated':
        return event.type === 'stocking'
          ? t('entry.slip.restocked', { day: format.dayOf(slip.at) })
          : t('entry.slip.repeated', { code, when: format.moment(slip.at) });
      case 'short_withdrawal': {
        const [days, usual] = [slip.days, slip.usual_days].map((count) => t('common.days', { count }));
        return t('entry.slip.short_withdrawal', { product: slip.product, days, usual });
      }
      case 'before_split':
      case 'after_emptied':
        return t(`entry.slip.${slip.kind}`, { code, day: format.dayOf(slip.at) });
      case 'moves_quarantined':
        return t('entry.slip.moves_quarantined', { code });
      default: {
        const until = slip.until ? t('entry.slip.until', { day: format.day(slip.until) }) : t('entry.slip.untilEnded');
        return t(`entry.slip.${slip.kind}`, { code, target: books[slip.target_id]?.batch.code, until });
      }
    }
  };
}

/** Asks about all of a form's likely slips in one dialog. What was confirmed is not asked again. */
export function useSlipQuestion(): (entries: EventEntry[], preview: Preview) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const slipText = useSlipText();
  const confirmed = useRef(new Set<string>());
  return async (entries, preview) => {
    const { after } = preview;
    const texts = entries.flatMap(({ body, original }) => {
      const event = placed(body, preview);
      return slipsOf(after.books, event, after.farm.tz, original).map((slip) => slipText(slip, event, after));
    });
    const open = [...new Set(texts)].filter((text) => !confirmed.current.has(text));
    if (!open.length) return true;
    if (!(await confirm({ title: t('common.areYouSure'), body: open.join('\n\n'), yes: t('common.saveAnyway') })))
      return false;
    open.forEach((text) => confirmed.current.add(text));
    return true;
  };
}
