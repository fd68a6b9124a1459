export * from './palettes';
export * from './score-tone';
export * from './tokens';
export * from './use-palette';
export * from './use-typeface';
