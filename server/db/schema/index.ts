export * from './accounts';
export * from './catalogue';
export * from './support';
export * from './userData';
