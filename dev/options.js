/** Query parameters that select the stand-ins' behavior; docs/development.md lists them. */
export const options = new URLSearchParams(window.location.search);
