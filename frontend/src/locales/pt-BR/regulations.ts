export const regulations: Record<string, string> = {};
