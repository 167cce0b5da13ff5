export * from './links';
export * from './timeline';
