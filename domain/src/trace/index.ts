export * from './codes';
export * from './html';
export * from './origin';
