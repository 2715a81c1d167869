export { expect } from '@playwright/test';

export * from './accounts';
export * from './controls';
export * from './device';
export * from './network';
export * from './screenshots';
export * from './session';
