import type { Demo } from '../../demo/buildDemo';

/** The address of every screen of the demo farm, and words that show, in English, once it has loaded. */
export async function tourOf({ staff: { admin }, batches, units }: Demo): Promise<[path: string, words: RegExp][]> {
  const [graded, held] = [`batchId=${batches['TIL-02']}`, `batchId=${batches['TRT-02-1']}`];
  const [harvest] = await admin.timeline(batches['TIL-01'], '?types=harvest');
  const lot = (await admin.all(`/feed-lots?farm_id=${admin.id}`)).find(({ kg_on_hand }) => kg_on_hand > 0);
  const [table] = await admin.all(`/feed-tables?farm_id=${admin.id}`);
  const form = /^Save/;
  return [
    ['today', /Cage/],
    ['batches', /TIL-0/],
    ['water', /Temperature/],
    ['warehouse', /kg/],
    ['more', /Sign out/],
    ['units', /m³/],
    [`unit-form?unitId=${Object.values(units)[0]}`, form],
    ['new-farm', /^Create farm/],
    [`batch-detail?${held}`, /Biomass/],
    [`batch-detail?${graded}&tab=timeline`, /fish/],
    [`batch-detail?${graded}&tab=growth`, /Weighings/],
    [`batch-detail?${held}&tab=health`, /Treatment/],
    [`batch-detail?${graded}&tab=traceability`, /batches have shared fish/],
    [`event-detail?batchId=${harvest.batch_id}&eventId=${harvest.id}`, /@example\.com/],
    [`recall?${graded}`, /TIL-02-1/],
    ['stocking-form', form],
    ...['sampling', 'mortality', 'transfer', 'grading', 'harvest', 'recount', 'health', 'feeding'].map(
      (name): [string, RegExp] => [`${name}-form?${held}`, form],
    ),
    [`harvest-form?batchId=${harvest.batch_id}&eventId=${harvest.id}`, /Reason/],
    ['mortality-round', form],
    [`feed-lot?feedLotId=${lot.id}`, /^Fed to/],
    ['feed-lot-form', form],
    [`stock-move-form?feedLotId=${lot.id}&kind=adjust`, form],
    ['diets', /%/],
    [`feed-table-form?tableId=${table.id}`, form],
    [`projection?${held}`, /kg/],
    ['reading-form', form],
    ['sensors', /Last seen/i],
    ['sensor-form', /Name/],
    ['alert-rules', /oxygen/i],
    ['alert-rule-form', form],
    ['notifications', /mg\/L/],
    ['outbox', /sent/i],
    ['users', /feeder@example\.com/],
    ['invite-form', /E-mail/],
    ['change-password', /Current password/],
    ['farm-settings', /Farm name/],
    ['reports', /FCR/],
    ['compare', /TIL-0/],
    ['harvest-list', /TIL-0/],
    [`plant-result-form?harvestId=${harvest.id}`, form],
    [`trace-codes?batchId=${batches['TIL-02-1']}`, /\/t\//],
  ];
}
