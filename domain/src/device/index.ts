export * from './copy';
export * from './dependencies';
export * from './overlay';
export * from './queueing';
export * from './records';
export * from './trial';
export * from './wire';
