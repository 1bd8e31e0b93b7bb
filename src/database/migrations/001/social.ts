export const SOCIAL_TABLES = ``;
