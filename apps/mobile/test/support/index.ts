export * from './actions';
export * from './analysed-lift';
export * from './app';
export * from './server';
export * from './sets';
export * from './test-device';
