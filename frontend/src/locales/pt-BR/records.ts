export const records: Record<string, string> = {};
