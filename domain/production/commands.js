export const PRODUCTION_COMMANDS = [];
