import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decoration: its figures belong in the text beside it. */
export function Progress({ share, isOver }: { share: number; isOver?: boolean }): ReactElement {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
      <View
        className={`h-2 rounded-full ${isOver ? 'bg-warning' : 'bg-green'}`}
        style={{ width: `${Math.min(1, share) * 100}%` }}
      />
    </View>
  );
}
