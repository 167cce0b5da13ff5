export * from './occupants';
export * from './slips';
