import { defineCursorList } from '../api/cursorList';
import { api } from '../api/endpoints.generated';

export const circleList = defineCursorList(api.endpoints.listCircle);
export const playerSearchList = defineCursorList(api.endpoints.searchPlayers);
