export * from './CardList';
export * from './Flex';
export * from './Headers';
export * from './Screen';
export * from './ScrollContent';
export * from './Surfaces';
