import { readProblem } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@/services/http';
import { useFormat } from './useFormat';

/** Puts a field's error, as the domain's schemas give it, into words. */
export function useProblemText(): (message: string) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (message) => {
    const found = readProblem(message);
    if (!found) return message;
    const limit = Number.isNaN(Number(found.limit)) ? found.limit : format.number(Number(found.limit), 4);
    return t(`refusals.problem.${found.name}`, { limit });
  };
}

/** Puts a refusal, or a call that failed, into plain words with the way out. */
export function useRefusalText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  return (failure) => {
    const { code, allowed_on, event_at, event_type, product, problem, available, available_kg, projected_kg } = failure;
    const what = t(`common.eventType.${event_type as 'health'}`, { defaultValue: '' });
    if (code === 'invalid') return problem ? `${failure.field}: ${problemText(problem)}` : failure.message;
    if (code === 'harvest_hold') {
      const record = product ? `${what} (${product})` : what;
      return allowed_on
        ? t('refusals.code.harvest_hold', { record, day: format.day(allowed_on) })
        : t('refusals.holdWithNoEnd', { record });
    }
    if (code === 'needs_confirmation' && (failure.expired_on || projected_kg !== undefined)) {
      const expired = failure.expired_on && t('refusals.lotExpired', { day: format.day(failure.expired_on) });
      const over = projected_kg !== undefined && t('refusals.overProjection', { kg: format.kg(projected_kg) });
      return [expired, over].filter(Boolean).join(' ');
    }
    return t(`refusals.code.${code}`, {
      what,
      when: event_at && format.moment(event_at),
      available: format.number(available),
      kg: format.stock(available_kg),
      defaultValue: failure.message,
    });
  };
}
