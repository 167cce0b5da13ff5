import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';

/** A row of a three-column table: a label, a text, and a figure at the right. */
export function TableRow({ cells, isHead }: { cells: [string, string, string]; isHead?: boolean }): ReactElement {
  const [label, text, figure] = cells;
  const look = isHead ? ({ variant: 'caption', tone: 'muted' } as const) : ({ variant: 'small' } as const);
  return (
    <View
      accessible
      role="group"
      aria-label={cells.join(', ')}
      className={`flex-row items-baseline gap-2 ${isHead ? 'pb-2' : 'border-t border-divider py-2'}`}
    >
      <Text {...look} className="flex-[4]">
        {label}
      </Text>
      <Text {...look} className="flex-[5]">
        {text}
      </Text>
      <Text {...look} variant={isHead ? 'caption' : 'label'} className="flex-[3] text-right">
        {figure}
      </Text>
    </View>
  );
}
