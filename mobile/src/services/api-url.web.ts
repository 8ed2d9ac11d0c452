/** The server that serves the page. */
export const apiUrl = () => location.origin;
