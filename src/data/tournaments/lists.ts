import { defineCursorList } from '../api/cursorList';
import { api } from '../api/endpoints.generated';

export const tournamentList = defineCursorList(api.endpoints.listTournaments);
export const fixtureList = defineCursorList(api.endpoints.listFixtures);
