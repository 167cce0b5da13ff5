import type { Batch, Day } from '@aquafarm/domain';
import type { ReactElement, ReactNode } from 'react';
import { MomentField } from '@/components/forms';
import type { FormEvent } from '../entries';
import type { BatchForm } from '../hooks/useBatchForm';
import { BatchChoice } from './BatchChoice';
import { EntryFrame } from './EntryFrame';
import type { ResultWords } from './LiveResult';

interface BatchFrameProps<Values extends object> extends ResultWords {
  entry: BatchForm<Values>;
  toEvents(values: Values, batch: Batch): FormEvent[];
  /** Notices that stand over everything. */
  top?: ReactNode;
  onDayChange?(day: Day, before: Day): void;
  children: ReactNode;
}

/** The frame of a form for one batch: the batch and the time, then the form's own fields. */
export function BatchFrame<Values extends object>(props: BatchFrameProps<Values>): ReactElement {
  const { entry, toEvents, top, onDayChange, children, ...words } = props;
  const { batch } = entry;
  return (
    <EntryFrame entry={entry} toEvents={(values) => (batch ? toEvents(values, batch) : [])} {...words}>
      {top}
      <BatchChoice {...entry} />
      <MomentField name="at" onDayChange={onDayChange} />
      {children}
    </EntryFrame>
  );
}
