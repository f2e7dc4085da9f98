export const routes = {} as const;

export const routeErrors = {} as const;
