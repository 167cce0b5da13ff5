/** With the round itself, a colleague's entry shows well within 10 s. */
export const POLL_MS = 4000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

/** The pause before the next round. `chance`, from 0 to 1, keeps phones from all returning to a server at once. */
export function pauseAfter(failedRounds: number, chance: number): number {
  if (!failedRounds) return POLL_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** (failedRounds - 1), LONGEST_RETRY_MS) * (1 - chance / 4);
}

/** Runs rounds for as long as the farm is open, ever more rarely while they fail. */
export class Pacer {
  private timer?: ReturnType<typeof setTimeout>;
  private failedRounds = 0;
  private turn = 0;

  /** `round` resolves to whether it went through. */
  constructor(private readonly round: () => Promise<boolean>) {}

  /** Runs a round now, and forgets the failures: something has changed that may have ended them. */
  wake(): void {
    this.failedRounds = 0;
    void this.run();
  }

  /** Ends a backoff, since a round has gone through. */
  recover(): void {
    if (this.failedRounds) this.wake();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.turn += 1;
  }

  private async run(): Promise<void> {
    this.stop();
    const { turn } = this;
    const wentThrough = await this.round();
    if (turn !== this.turn) return;
    this.failedRounds = wentThrough ? 0 : this.failedRounds + 1;
    this.timer = setTimeout(() => void this.run(), pauseAfter(this.failedRounds, Math.random()));
  }
}
