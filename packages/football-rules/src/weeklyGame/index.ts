export * from './availability';
export * from './balanceSides';
export * from './guests';
export * from './nextKickOff';
export * from './sideLineup';
