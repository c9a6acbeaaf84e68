export const site: Record<string, string> = {};
