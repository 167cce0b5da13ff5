import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

/** What a form works out from its values, as they are typed. */
export function ResultCard({
  text,
  detail,
  children,
}: {
  text?: string;
  detail?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View role="status" className="gap-1 rounded-lg border border-green bg-tint p-3">
      {text ? (
        <Text variant="strong" tone="green">
          {text}
        </Text>
      ) : null}
      {detail ? <Text variant="small">{detail}</Text> : null}
      {children}
    </View>
  );
}
