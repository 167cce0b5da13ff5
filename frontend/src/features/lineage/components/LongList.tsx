import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';

interface LongListProps<Item> {
  items: Item[];
  /** How many are drawn at first, and added by each tap. */
  step?: number;
  children(item: Item, index: number): ReactElement;
}

/** Rows inside a card, where a list that scrolls by itself cannot go. */
export function LongList<Item>({ items, step = 40, children }: LongListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(step);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={t('lineage.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + step)}
        />
      )}
    </>
  );
}
