export const QUALITY_COMMANDS = [];
