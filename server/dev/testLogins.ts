export const TEST_PASSWORD = 'runboard-demo';

export const TEST_LOGINS = {
  admin: {name: 'Priya Nair', email: 'priya@example.com', role: 'admin', active: true},
  dispatcher: {name: 'Sam Reid', email: 'sam@example.com', role: 'dispatcher', active: true},
  disabled: {name: 'Casey Doyle', email: 'casey@example.com', role: 'dispatcher', active: false},
} as const;
