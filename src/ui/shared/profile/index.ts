export * from './CityPicker';
export * from './CountryPicker';
export * from './ProfileFields';
export * from './profileForm';
export * from './PositionPicker';
