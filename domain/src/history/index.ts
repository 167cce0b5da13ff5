export * from './breaches';
export * from './past';
export * from './summary';
export * from './versions';
