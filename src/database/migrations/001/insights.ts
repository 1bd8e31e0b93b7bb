export const INSIGHTS_TABLES = ``;
