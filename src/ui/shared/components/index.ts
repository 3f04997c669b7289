export * from './Button';
export * from './Icon';
export * from './Layout';
export * from './Pressable';
export * from './Text';
