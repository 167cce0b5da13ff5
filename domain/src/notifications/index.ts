export * from './kinds';
export * from './timing';
export * from './titles';
