export * from './breaches';
export * from './healthPhase';
export * from './mergedTimeline';
export * from './past';
export * from './summary';
export * from './timelineRows';
export * from './unsent';
export * from './versions';
