import type { Format } from '@/i18n/format';

/** Stock to the gram. Rounded, a lot of 19.96 kg would offer 20 kg and then refuse them. */
export function exactKg(format: Format, kg: number): string {
  return `${format.number(kg, 3)}\u00a0kg`;
}
