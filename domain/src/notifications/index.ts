export * from './kinds';
export * from './titles';
