export const FEEDBACK_TABLES = ``;
