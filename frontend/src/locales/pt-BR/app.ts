export const app: Record<string, string> = {};
