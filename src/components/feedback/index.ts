export * from './Notice';
export * from './QueryView';
export * from './StateView';
export * from './SyncStatus';
