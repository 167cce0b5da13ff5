export * from './compare';
export * from './farmReport';
