import { defineCursorList } from '../api/cursorList';
import { api } from '../api/endpoints.generated';

export const matchList = defineCursorList(api.endpoints.listMatches);
