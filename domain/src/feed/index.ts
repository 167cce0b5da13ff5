export * from './stock';
export * from './tables';
