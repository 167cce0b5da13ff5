import { resolve } from 'node:path';
import { backUp, restoreFrom } from '../maintenance/backup';
import { verifyAll } from '../maintenance/verify';
import { readSettings } from '../settings';
import { openContext, settingsOfExistingData } from './openContext';

export async function backup(file: string): Promise<void> {
  await backUp(settingsOfExistingData(), resolve(file));
  console.log(`Backed up to ${resolve(file)}.`);
}

export async function restore(file: string): Promise<void> {
  const settings = readSettings(process.env);
  await restoreFrom(settings, resolve(file));
  const { db, now } = await openContext(settings);
  // Phones hold records newer than the backup. This tells them to copy their farm afresh.
  await db.updateTable('farms').set({ restored_at: now() }).execute();
  await db.destroy();
  console.log(`Restored from ${resolve(file)}.`);
}

export async function verify(): Promise<void> {
  const { db } = await openContext(settingsOfExistingData());
  const { batches, feedLots, findings } = await verifyAll(db).finally(() => db.destroy());
  for (const finding of findings) console.log(finding);
  console.log(`Batches replayed: ${batches}. Feed lots replayed: ${feedLots}. Differences: ${findings.length}.`);
  if (findings.length) process.exitCode = 1;
}
