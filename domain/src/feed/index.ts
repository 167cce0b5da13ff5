export * from './cover';
export * from './feedDay';
export * from './feeding';
export * from './onDevice';
export * from './projection';
export * from './stock';
export * from './tables';
