// A client of the real API, for the API tests, the browser tests, the demo and the benchmark.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@aquafarm/domain';

export const PASSWORD = 'pond side password';

/** The UTC day that many days ago. */
export const dayAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);
export const ago = (days: number, time = '09:00') => `${dayAgo(days)}T${time}:00.000Z`;
export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

export function eventInput(batch_id: string, type: string, at: string, payload: object, more: object = {}): any {
  return { client_id: randomUUID(), batch_id, type, at, payload, ...more };
}

let turn = 0;

export class Caller {
  /** Calls go to the given servers in turn. */
  constructor(
    readonly urls: string[],
    readonly session?: any,
  ) {}

  async call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    if (this.session) headers = { authorization: `Bearer ${this.session.token}`, ...headers };
    if (body !== undefined) headers = { 'content-type': 'application/json', ...headers };
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    const response = await fetch(this.urls[turn++ % this.urls.length] + path, { method, headers, body: text });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: await (isJson ? response.json() : response.text()),
      headers: response.headers,
    };
  }

  /** The body of a call that must succeed. */
  async must(method: string, path: string, body?: unknown) {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get = (path: string) => this.must('GET', path);
  post = (path: string, body: object = {}) => this.must('POST', path, body);

  /** Every item of a list. */
  async all(path: string, limit = 500): Promise<any[]> {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  }

  async signUp(email = newEmail()) {
    return new Caller(this.urls, await this.post('/auth/signup', { email, password: PASSWORD }));
  }

  async newFarm(fields: object = {}) {
    const farm = await this.post('/farms', { name: 'Lake Side', country: 'Cameroon', tz: 'UTC', ...fields });
    return new FarmCaller(this.urls, this.session, farm.id);
  }
}

export class FarmCaller extends Caller {
  private units = 0;

  constructor(
    urls: string[],
    session: any,
    readonly id: string,
  ) {
    super(urls, session);
  }

  async join(profile: string, email = newEmail()) {
    const { code } = await this.post('/invites', { farm_id: this.id, email, profile });
    const session = await this.post('/auth/invite/accept', { code, email, password: PASSWORD });
    return new FarmCaller(this.urls, session, this.id);
  }

  async addUnit(fields: object = {}): Promise<string> {
    const unit = { farm_id: this.id, name: `Pond ${++this.units}`, type: 'pond', area_m2: 800, ...fields };
    return (await this.post('/units', unit)).id;
  }

  /** Sends an event, whatever comes of it. */
  offer = (...args: Parameters<typeof eventInput>) => this.call('POST', '/events', eventInput(...args));

  /** Sends an event that must be accepted, and gives its id. */
  async enter(...args: Parameters<typeof eventInput>): Promise<string> {
    return (await this.post('/events', eventInput(...args))).event.id;
  }

  /** Gives the new batch's id. It gets a new unit unless the payload names one. */
  async stock(at: string, count: number, avg_weight_g: number, payload: any = {}): Promise<string> {
    const [id, unit_id] = [randomUUID(), payload.unit_id ?? (await this.addUnit())];
    await this.enter(id, 'stocking', at, {
      species: 'Tilapia',
      hatchery: 'Sanaga',
      count,
      avg_weight_g,
      ...payload,
      unit_id,
    });
    return id;
  }

  /** Gives the child's id. It gets a new unit unless the payload names one. */
  async split(parent: string, at: string, count: number, payload: any = {}): Promise<string> {
    const [child_batch_id, target_unit_id] = [randomUUID(), payload.target_unit_id ?? (await this.addUnit())];
    await this.enter(parent, 'transfer', at, { mode: 'split', child_batch_id, count, ...payload, target_unit_id });
    return child_batch_id;
  }

  batch = (id: string) => this.get(`/batches/${id}`);
  timeline = (id: string, query = '') => this.all(`/batches/${id}/timeline${query}`);
}
