export * from './ImageField';
export * from './ImageUploadStatus';
