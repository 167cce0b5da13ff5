export * from './alertRules';
export * from './episodes';
export * from './readings';
export * from './sensors';
export * from './series';
