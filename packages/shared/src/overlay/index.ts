export * from './bar-path';
export * from './drawing';
export * from './findings';
export * from './framing';
export * from './motion';
export * from './pens';
export * from './rep-times';
export * from './scene';
