export * from '../../../data/api/isNetworkError';
export * from './dateFormat';
export * from './errorMessages';
export * from './i18n';
export * from './nameFormat';
export * from './numberFormat';
export * from './textFormat';
