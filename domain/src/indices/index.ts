export * from './indices';
export * from './weights';
