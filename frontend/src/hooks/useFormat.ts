import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/i18n/format';
import { useAppSelector } from '@/store/hooks';

export function useZone(): string {
  return useAppSelector((state) => state.device.farm?.farm.tz ?? 'UTC');
}

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const tz = useZone();
  return useMemo(() => createFormat(language, tz), [language, tz]);
}
