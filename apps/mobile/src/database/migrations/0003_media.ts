export const CREATE_MEDIA_TABLES = `SELECT 1;`;
