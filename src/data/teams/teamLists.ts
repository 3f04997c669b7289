import { defineCursorList } from '../api/cursorList';
import { api } from '../api/endpoints.generated';

export const ownTeamList = defineCursorList(api.endpoints.listTeams);
export const teamSearchList = defineCursorList(api.endpoints.searchTeams);
