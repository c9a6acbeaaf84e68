export const manifests: Record<string, string> = {};
