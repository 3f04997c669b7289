export * from './FixtureSections';
export * from './FixtureTable';
export * from './OpenFixtures';
export * from './OptionalButton';
export * from './StandingsCard';
export * from './SubmitButton';
export * from './TournamentFixtures';
export * from './fixtureText';
