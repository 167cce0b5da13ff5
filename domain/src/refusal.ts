const STATUS_OF = {
  invalid: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  too_fast: 429,
  internal: 500,
  unavailable: 503,

  already_member: 409,
  email_taken: 409,
  invite_invalid: 409,
  last_admin: 409,
  unit_in_use: 409,
  zone_locked: 409,

  already_replaced: 409,
  batch_closed: 409,
  batch_empty: 409,
  batch_exists: 409,
  before_start: 409,
  breaks_later_event: 409,
  code_taken: 409,
  exceeds_count: 409,
  harvest_hold: 409,
  has_plant_result: 409,
  in_future: 409,
  insufficient_stock: 409,
  needs_confirmation: 409,
  same_unit: 409,
  species_mismatch: 409,
} as const;

export type RefusalCode = keyof typeof STATUS_OF;

export interface RefusalDetails {
  field?: string;
  problem?: string;
  available?: number;
  available_kg?: number;
  projected_kg?: number;
  /** The day on which a feed lot expired. */
  expired_on?: string;
  batch_id?: string;
  /** The later event in the way, or the health record that holds the fish. */
  event_id?: string;
  event_type?: string;
  event_at?: string;
  product?: string;
  allowed_on?: string | null;
  started_at?: string;
}

/** The `error` of an HTTP answer. */
export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}

/** A "no" with a reason. The rules throw it, on the phone as on the server. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }

  get status(): number {
    return STATUS_OF[this.code];
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `No such ${what}.`);
}
