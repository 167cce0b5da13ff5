// A farm as individual fish. It knows nothing of links or places: it only remembers what each fish met.
import { randomUUID } from 'node:crypto';

interface Fish {
  /** What this very fish was given, or where it was: stockings, batches, treatments and feed lots. */
  had: Set<string>;
  /** What it may have had, for all that anyone can tell once it has shared a unit with other fish. */
  mayHaveHad: Set<string>;
}

export class FishModel {
  readonly batches = new Map<string, Fish[]>();
  readonly harvests = new Map<string, Fish[]>();
  /** By subject, the batches that have held a fish which may have had it. */
  private readonly visited = new Map<string, Set<string>>();

  stock(count: number): string {
    const id = randomUUID();
    this.batches.set(
      id,
      Array.from({ length: count }, () => ({ had: new Set(), mayHaveHad: new Set() })),
    );
    this.give(id, id);
    this.give(id, `stocking ${id}`);
    return id;
  }

  fishOf(batchId: string): Fish[] {
    return this.batches.get(batchId) ?? [];
  }

  give(batchId: string, subject: string): void {
    for (const fish of this.fishOf(batchId)) fish.had.add(subject);
    this.suspect(batchId, [subject]);
  }

  move(from: string, to: string, count: number): void {
    const mixed = [...this.fishOf(to), ...this.fishOf(from).splice(0, count)];
    this.batches.set(to, mixed);
    this.give(to, to);
    this.suspect(to, new Set(mixed.flatMap((fish) => [...fish.mayHaveHad])));
  }

  harvest(batchId: string, eventId: string, count: number): void {
    this.harvests.set(eventId, this.fishOf(batchId).splice(-count));
  }

  batchesReached(subject: string): string[] {
    return [...(this.visited.get(subject) ?? [])].sort();
  }

  harvestsWhere(test: (fish: Fish) => boolean): string[] {
    return [...this.harvests].flatMap(([id, fish]) => (fish.some(test) ? id : [])).sort();
  }

  private suspect(batchId: string, subjects: Iterable<string>): void {
    for (const subject of subjects) {
      for (const fish of this.fishOf(batchId)) fish.mayHaveHad.add(subject);
      this.visited.set(subject, (this.visited.get(subject) ?? new Set<string>()).add(batchId));
    }
  }
}
