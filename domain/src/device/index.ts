export * from './copy';
export * from './overlay';
export * from './records';
export * from './wire';
