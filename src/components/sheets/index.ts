export * from './ActionSheet';
export * from './Sheet';
