import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, TickCard, useField } from '@/components/forms';
import { APART, type Destination } from '../destination';

/** Asks whether fish that come into an occupied unit are mixed in or kept apart. */
export function MixChoice({ name, destination }: { name: string; destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const [{ onChange }] = useField(name);
  const { occupants, mixable, target } = destination;
  if (!occupants.length) return null;
  const label = t('entry.mix.occupied', {
    batches: occupants.map(({ code, state }) => `${code} (${state.species})`).join(', '),
  });
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {mixable.map(({ id, code }) => (
          <TickCard
            key={id}
            role="radio"
            label={t('entry.mix.into', { code })}
            detail={t('entry.mix.intoHint')}
            checked={id === target?.id}
            onPress={() => onChange(id)}
          />
        ))}
        <TickCard
          role="radio"
          label={t('entry.mix.apart')}
          detail={t(mixable.length ? 'entry.mix.apartHint' : 'entry.mix.otherSpecies')}
          checked={!target}
          onPress={() => onChange(APART)}
        />
      </View>
    </Field>
  );
}
