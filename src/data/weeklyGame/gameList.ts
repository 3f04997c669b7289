import { defineCursorList } from '../api/cursorList';
import { api } from '../api/endpoints.generated';

export const GAME_SCOPES = ['invited', 'open'] as const;

export const gameList = defineCursorList(api.endpoints.listGames);
