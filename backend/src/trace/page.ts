import { Markup, html, type Content, type Day, type OriginFacts, type PublicHealthRecord } from '@aquafarm/domain';
import { STYLE } from './style';
import { WORDS, type Language } from './words';

const DAY_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
  fr: new Intl.DateTimeFormat('fr', { dateStyle: 'long', timeZone: 'UTC' }),
};
const STYLE_SHEET = new Markup(`<style>${STYLE}</style>`);

function time(day: Day, language: Language): Markup {
  return html`<time datetime="${day}">${DAY_FORMATS[language].format(new Date(day))}</time>`;
}

function page(language: Language, title: string, header: Content, main: Content): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#047857" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>${header}</header>
        ${main}
      </body>
    </html>`.text;
}

function verdict({ harvests, health }: OriginFacts, language: Language): Content {
  const words = WORDS[language];
  if (harvests.length === 0) return html`<p class="notice">${words.notHarvested}</p>`;
  if (harvests.some(({ broke_hold }) => broke_hold)) return html`<p class="notice broken">${words.breach}</p>`;
  return health.length > 0 && html`<p class="notice completed">${words.allClear}</p>`;
}

function originList({ region, country, stocked_on, harvests, has_fish_left }: OriginFacts, language: Language): Markup {
  const words = WORDS[language];
  const fact = (label: string, values: Content[]): Content =>
    values.length > 0 &&
    html`<div>
      <dt>${label}</dt>
      ${values.map((value) => html`<dd>${value}</dd>`)}
    </div>`;
  const stockings = stocked_on.map((day) => time(day, language));
  const harvestDays = harvests.map(({ day, broke_hold }) => [
    time(day, language),
    broke_hold && html` <span class="broken">(${words.duringHold})</span>`,
  ]);
  const place = region ? `${region}, ${country}` : country;
  const facts = [fact(words.region, [place]), fact(words.stocked, stockings), fact(words.harvested, harvestDays)];
  const upTo = has_fish_left && harvests.at(-1)?.day;
  return html`<dl>${facts}</dl>
    ${upTo && html`<p class="aside">${words.onlyUpTo} ${time(upTo, language)}.</p>`}`;
}

function healthItem(record: PublicHealthRecord, language: Language): Markup {
  const { kind, product, start, end, release, status, from_harvest } = record;
  const words = WORDS[language];
  const until = release ? end && end !== start && time(end, language) : words.noEnd;
  const days = [time(start, language), until && [' – ', until]];
  return html`<li>
    <h3>${words.kind[kind]}${product && ` · ${product}`}</h3>
    <p class="aside">${days}</p>
    <p class="${status}">${words.status[status]}</p>
    ${release && html`<p class="aside">${words.releasedOn} ${time(release, language)}</p>`}
    ${from_harvest && html`<p class="aside">${words.fromHarvest} ${time(from_harvest, language)}</p>`}
  </li>`;
}

function section(title: string, content: Markup): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function listOr(items: Markup[], none: string): Markup {
  return items.length > 0
    ? html`<ul>
        ${items}
      </ul>`
    : html`<p>${none}</p>`;
}

export function originPage(facts: OriginFacts, language: Language): string {
  const words = WORDS[language];
  const health = facts.health.map((record) => healthItem(record, language));
  const feeds = facts.feeds.map((product) => html`<li>${product}</li>`);
  const sections = [
    verdict(facts, language),
    section(words.origin, originList(facts, language)),
    section(words.health, listOr(health, words.noHealth)),
    section(words.feeds, listOr(feeds, words.noFeeds)),
  ];
  const header = html`<p>${words.title}</p>
    <h1>${facts.species}</h1>
    <p>${words.batch} ${facts.code}</p>`;
  const main = html`<main>${sections}</main>
    <footer>${words.footer}</footer>`;
  return page(language, `${facts.species} · ${words.title}`, header, main);
}

export function deadCodePage(reason: 'revoked' | 'unknown', language: Language): string {
  const { title, hint } = WORDS[language][reason];
  const header = html`<p>AquaFarm</p>
    <h1>${title}</h1>`;
  return page(language, title, header, html`<main><section>${hint}</section></main>`);
}
