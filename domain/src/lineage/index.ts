export * from './family';
export * from './growth';
export * from './links';
export * from './recall';
export * from './timeline';
