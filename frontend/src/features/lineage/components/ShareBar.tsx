import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

interface ShareBarProps {
  label: string;
  share_pct: number;
  details: string[];
}

/** One origin, and how many in a hundred of the fish came from it. */
export function ShareBar({ label, share_pct, details }: ShareBarProps): ReactElement {
  const format = useFormat();
  // A trace of an origin must not read as none of it.
  const share = share_pct < 0.05 ? `< ${format.percent(0.1)}` : format.percent(share_pct);
  return (
    <View accessible role="group" aria-label={[`${label}: ${share}`, ...details].join(', ')} className="gap-1">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        <Text variant="strong" tone="green">
          {share}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-divider">
        <View className="h-2 rounded-full bg-green" style={{ width: `${share_pct}%` }} />
      </View>
      {details.map((detail) => (
        <Text key={detail} variant="small" tone="muted">
          {detail}
        </Text>
      ))}
    </View>
  );
}
