export const accounts: Record<string, string> = {};
