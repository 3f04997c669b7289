import { defineCursorList } from '../api/cursorList';
import { api } from '../api/endpoints.generated';

export const notificationList = defineCursorList(api.endpoints.listNotifications);
