export const CREATE_SYNC_TABLES = `SELECT 1;`;
