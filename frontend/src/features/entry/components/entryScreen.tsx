import type { EventType, FarmCopy } from '@aquafarm/domain';
import { createContext, useContext, useState, type ComponentType, type ReactElement } from 'react';
import { v5 } from 'uuid';
import { WithBook } from '@/features/batches/components/WithBook';
import { WithEventDraft, type EventDraft } from '@/features/batches/components/WithEventDraft';
import type { StackParams } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { useFarm } from '@/store/hooks';

type Params = NonNullable<StackParams['HealthForm'] & StackParams['RecountForm']>;

interface EntryScope<Type extends EventType> {
  params: Params;
  draft: EventDraft<Type>;
  /** The batch that the form is for, unless the user is to choose one. */
  fixedId?: string;
  farm: FarmCopy;
  /** An id for something that the form makes, the same for the life of the form. */
  idFor(purpose: string): string;
}

const Scope = createContext<unknown>(null);

export function useEntryScope<Type extends EventType = EventType>(): EntryScope<Type> {
  return useContext(Scope) as EntryScope<Type>;
}

function Scoped({
  params,
  draft,
  Form,
}: {
  params: Params;
  draft: EventDraft<EventType>;
  Form: ComponentType;
}): ReactElement {
  const farm = useFarm();
  const [seed] = useState(newId);
  const fixedId = draft.start?.batch_id ?? params.batchId;
  const scope: EntryScope<EventType> = { params, draft, fixedId, farm, idFor: (purpose) => v5(purpose, seed) };
  // A queued stocking that was refused has no batch yet.
  const needsBook = fixedId && (draft.original || draft.start?.type !== 'stocking');
  return (
    <Scope.Provider value={scope}>
      {needsBook ? <WithBook batchId={fixedId}>{() => <Form />}</WithBook> : <Form />}
    </Scope.Provider>
  );
}

/** The screen of an event form. It loads what the form starts from. */
export function entryScreen(Form: ComponentType): (props: { route: { params?: Params } }) => ReactElement {
  return function EntryScreen({ route: { params = {} } }) {
    return (
      // Other params make another form: nothing typed for one batch may pass to the next.
      <WithEventDraft key={JSON.stringify(params)} params={params}>
        {(draft) => <Scoped params={params} draft={draft} Form={Form} />}
      </WithEventDraft>
    );
  };
}
