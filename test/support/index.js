export * from './api';
export * from './appEnvironment';
export * from './builders';
export * from './controls';
export * from './realtime';
export * from './render';
