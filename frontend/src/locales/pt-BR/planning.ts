export const planning: Record<string, string> = {};
