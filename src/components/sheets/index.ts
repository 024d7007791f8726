export * from './ActionSheet';
export * from './Sheet';
export * from './SheetHost';
