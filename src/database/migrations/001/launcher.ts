export const LAUNCHER_TABLES = ``;
