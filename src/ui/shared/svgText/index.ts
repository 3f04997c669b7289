export * from './SvgTextLines';
export * from './textLayout';
