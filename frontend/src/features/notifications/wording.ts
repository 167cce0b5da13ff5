import type { FarmNotification, Subject } from '@aquafarm/domain';
import type { TFunction } from 'i18next';
import type { IconName, Tone } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { MEASURES, formatMeasure } from '@/features/water/measures';
import type { Format } from '@/i18n/format';

export interface Wording {
  title: string;
  body: string;
  icon: IconName;
  tone: Tone;
}

function wordSubject({ kind, facts }: Subject, t: TFunction, format: Format): Wording {
  switch (kind) {
    case 'water': {
      const { param, side } = facts;
      const value = formatMeasure(format, param, facts.value, facts.limit);
      const limit = formatMeasure(format, param, facts.limit);
      const title = t(`notifications.water.${side}`, { param: t(`water.param.${param}`), unit: facts.unit_name });
      return {
        title,
        body: t(`notifications.water.${side}Body`, { value, limit }),
        icon: MEASURES[param].icon,
        tone: 'error',
      };
    }
    case 'low_stock': {
      const count = Math.floor(facts.cover_days);
      const body = count ? t('notifications.lowStockBody', { count }) : t('notifications.lowStockNone');
      return {
        title: t('notifications.lowStock', { product: facts.product }),
        body,
        icon: 'cube-outline',
        tone: 'warning',
      };
    }
    case 'missed_feeding': {
      const body = t('notifications.missedFeedingBody', { code: facts.batch_code, day: format.day(facts.day) });
      return {
        title: t('notifications.missedFeeding', { unit: facts.unit_name }),
        body,
        icon: EVENT_ICONS.feeding,
        tone: 'warning',
      };
    }
    case 'treatment_end': {
      const product = facts.product ?? t('common.eventType.treatment');
      const body = t('notifications.treatmentEndBody', {
        product,
        end: format.day(facts.end),
        release: format.day(facts.release),
      });
      return {
        title: t('notifications.treatmentEnd', { code: facts.batch_code }),
        body,
        icon: EVENT_ICONS.treatment,
        tone: 'info',
      };
    }
    case 'harvest_refused': {
      const day = format.day(facts.day);
      const body = facts.allowed_on
        ? t('notifications.harvestRefusedBody', { day, until: format.day(facts.allowed_on) })
        : t('notifications.harvestRefusedNoEnd', { day });
      return {
        title: t('notifications.harvestRefused', { code: facts.batch_code }),
        body,
        icon: EVENT_ICONS.harvest,
        tone: 'error',
      };
    }
    case 'hold_breach': {
      const body = t('notifications.holdBreachBody', { day: format.day(facts.day) });
      return {
        title: t('notifications.holdBreach', { code: facts.batch_code }),
        body,
        icon: EVENT_ICONS.harvest,
        tone: 'error',
      };
    }
  }
}

/** A notification in the reader's language. One from a farm that is not on show names its farm. */
export function wordNotification(
  item: FarmNotification,
  t: TFunction,
  format: Format,
  farmOnShow: string | null,
): Wording {
  // A newer server may send a kind that this release does not know.
  const words = wordSubject(item, t, format) ?? {
    title: item.title,
    body: '',
    icon: 'notifications-outline',
    tone: 'info',
  };
  if (item.farm_id === farmOnShow) return words;
  return { ...words, title: t('notifications.inFarm', { farm: item.farm_name, title: words.title }) };
}
