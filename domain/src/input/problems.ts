const PROBLEM_TEXT = {
  required: 'is required',
  not_number: 'must be a number',
  not_whole: 'must be a whole number',
  not_text: 'must be text',
  not_flag: 'must be true or false',
  not_object: 'must be an object',
  not_list: 'must be a list',
  not_id: 'must be a UUID',
  not_day: 'must be a day as YYYY-MM-DD',
  not_instant: 'must be an ISO 8601 date and time with an offset',
  not_email: 'must be an e-mail address',
  not_zone: 'must be an IANA time zone, such as Africa/Douala',
  not_cursor: 'must be the "next" value of an earlier page',
  one_of: 'must be one of: {limit}',
  at_least: 'must be at least {limit}',
  above: 'must be more than {limit}',
  at_most: 'must be at most {limit}',
  too_short: 'must have at least {limit} characters',
  too_long: 'must have at most {limit} characters',
  too_many: 'must have at most {limit} items',
  before_start: 'must not be before the start',
  not_zero: 'must not be 0',
  overlaps: 'must not overlap row {limit}',
  has_table: 'has a feed table already',
  no_values: 'must have at least one value',
  above_received: 'must not be more than received_kg',
  above_gutted: 'must not be more than gutted_kg',
  too_few: 'must have at least {limit} items',
  wrong_password: 'is not the current password',
  same_batch: 'must be another batch',
  unlike_original: 'must be an event of the same type and batch',
} as const;

/** What can be wrong with one field. The app has a translation for each. */
export type ProblemName = keyof typeof PROBLEM_TEXT;

/** A schema's error message: a name and a limit, so that the server and the app each put it in their own words. */
export function problem(name: ProblemName, limit?: number | string): string {
  return limit === undefined ? name : `${name}|${limit}`;
}

export function readProblem(message: string): { name: ProblemName; limit: string } | null {
  const [name = '', limit = ''] = message.split('|');
  return name in PROBLEM_TEXT ? { name: name as ProblemName, limit } : null;
}

export function describeProblem(field: string, message: string): string {
  const found = readProblem(message);
  return `${field} ${found ? PROBLEM_TEXT[found.name].replace('{limit}', found.limit) : message}.`;
}
