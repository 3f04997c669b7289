/** The number of unanswered connection requests that one user can have sent. */
export const OPEN_REQUESTS_LIMIT = 200;
