export const outboxEndpoints = {};
